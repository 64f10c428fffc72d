import { StyleSheet } from 'react-native';

import { FieldMessage, Logo, Stack, Text } from '../../components';
import { SPACING } from '../../constants/theme';
import { useLocalization } from '../../context/LocalizationContext';
import { ActionButton } from '../shared/ActionButton';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';

export function AuthFormLayout({
  header = <BackHeader trailing={<Logo size={36} />} />,
  title,
  subtitle,
  form,
  submitLabel,
  children,
}) {
  const { t } = useLocalization();
  return (
    <AppScreen
      header={header}
      footer={
        <>
          <FieldMessage error={form.hasSubmittedErrors ? t('auth.hasErrors') : null} />
          <ActionButton action={form.submission} label={submitLabel} onPress={form.submitForm} />
        </>
      }
    >
      <Stack gap="xs" style={styles.titles}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
      </Stack>
      {children}
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  titles: { marginBottom: SPACING.xs },
});
