import { AsyncContent } from '../../../components';
import { useAuth } from '../../../context/AuthContext';
import { useLocalization } from '../../../context/LocalizationContext';
import { useQuery } from '../../../hooks/useQuery';
import { AppScreen } from '../../shared/AppScreen';
import { BackHeader } from '../../shared/BackHeader';
import { ProfileForm } from './ProfileForm';

export function ProfileEditorScreen() {
  const { uid } = useAuth();
  const { t } = useLocalization();
  // Not cached: a form that started from a stale copy would overwrite newer values.
  const provider = useQuery('getProvider', { providerId: uid });

  if (provider.data) return <ProfileForm provider={provider.data} />;
  return (
    <AppScreen header={<BackHeader title={t('profileEditor.title')} />}>
      <AsyncContent state={provider}>{() => null}</AsyncContent>
    </AppScreen>
  );
}
