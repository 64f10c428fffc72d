import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { ProviderTypeField } from '../profile/ProviderTypeField';

/** Saves the provider's type as soon as it is chosen. */
export function SavedTypeField({ type }) {
  const { api } = useServices();
  const update = useAction((selectedType) => api.updateProviderProfile({ type: selectedType }));

  return (
    <ProviderTypeField
      value={type}
      onChange={update.run}
      disabled={update.isRunning || Boolean(update.disabledReason)}
      error={update.errorMessage}
    />
  );
}
