import { TextField } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { MAX_REASON_LENGTH } from '../../functions/domain/schemas/verification';

export function ReasonField({ form }) {
  const { t } = useLocalization();

  return (
    <TextField
      multiline
      label={t('verifier.rejection.reason')}
      hint={t('verifier.rejection.reasonHint')}
      characterLimit={MAX_REASON_LENGTH}
      {...form.getTextFieldProps('reason')}
    />
  );
}
