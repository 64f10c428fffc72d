import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Chip, Divider, Row, Stack, TextLink } from '../../components';
import { RADII, SPACING } from '../../constants/theme';
import { useLocalization } from '../../context/LocalizationContext';
import { usePreferences } from '../../context/StoresContext';
import { useTheme } from '../../context/ThemeContext';
import { LANGUAGE_ENDONYMS } from '../../functions/domain/catalog';
import { AppScreen } from '../shared/AppScreen';
import { LanguageSheet } from '../shared/LanguageSheet';
import { AuthPrompt } from './AuthPrompt';
import { SocialSignInButtons } from './SocialSignInButtons';
import { useRoleChoiceRedirect } from './useRoleChoiceRedirect';
import { WelcomeHero } from './WelcomeHero';

function LanguageChip() {
  const { t, locale } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const language = LANGUAGE_ENDONYMS[locale];

  return (
    <>
      <Chip
        icon="language-outline"
        label={language}
        aria-label={t('account.currentLanguage', { language })}
        onPress={() => setIsSheetOpen(true)}
      />
      <LanguageSheet isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

export function WelcomeScreen({ navigation, route }) {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { setPreferences } = usePreferences();
  const insets = useSafeAreaInsets();
  const hasPreviousScreen = useNavigationState(({ routes }) => routes[0].key !== route.key);
  useRoleChoiceRedirect();

  function continueAsGuest() {
    setPreferences({ hasSkippedWelcome: true });
    if (hasPreviousScreen) navigation.goBack();
    else navigation.replace('Tabs');
  }

  return (
    <AppScreen
      isEdgeToEdge
      hasDarkTop
      background="surface"
      contentStyle={{ paddingBottom: Math.max(insets.bottom, SPACING.md) }}
    >
      <WelcomeHero onClose={hasPreviousScreen ? navigation.goBack : undefined} />
      <Stack gap="md" style={[styles.panel, { backgroundColor: colors.surface }]}>
        <SocialSignInButtons />
        <Button icon="mail-outline" label={t('auth.welcome.signUp')} onPress={() => navigation.navigate('SignUp')} />
        <AuthPrompt
          question={t('auth.signIn.prompt')}
          linkLabel={t('common.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Divider />
        <Row isWrapping gap="sm" justify="between">
          <LanguageChip />
          <TextLink label={t('auth.welcome.skip')} onPress={continueAsGuest} />
        </Row>
      </Stack>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: -RADII.sheet,
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
  },
});
