import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';

/** What a guest sees in place of a screen that needs an account. */
export function SignInPrompt(emptyStateProps) {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <EmptyState
      action={{ label: t('common.signIn'), onPress: () => navigation.navigate('Welcome') }}
      {...emptyStateProps}
    />
  );
}
