import { StyleSheet } from 'react-native';

import { FieldMessage, SectionHeader, Stack } from '../../../components';
import { SPACING } from '../../../constants/theme';

export function FormSection({ title, hint, error, children }) {
  return (
    <Stack gap="md" style={styles.section}>
      <Stack gap="xs">
        <SectionHeader title={title} />
        <FieldMessage hint={hint} />
        <FieldMessage error={error} />
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.md },
});
