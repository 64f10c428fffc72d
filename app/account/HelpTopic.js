import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, ListRow, Stack, Text } from '../../components';
import { RADII, SPACING } from '../../constants/theme';
import { useLocalization } from '../../context/LocalizationContext';
import { useTheme } from '../../context/ThemeContext';
import { POLICIES } from '../../functions/domain/catalog';

function PolicyList() {
  const { t } = useLocalization();
  const { colors } = useTheme();

  return POLICIES.map((policy) => (
    <Stack key={policy} padding="md" style={[styles.policy, { backgroundColor: colors.surfaceMuted }]}>
      <Text weight="medium">{t(`catalog.policies.${policy}`)}</Text>
      <Text variant="label" color="textMuted">
        {t(`catalog.policyTerms.${policy}`)}
      </Text>
    </Stack>
  ));
}

export function HelpTopic({ name, icon, hasPolicyList }) {
  const { t } = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <ListRow
        aria-expanded={isExpanded}
        icon={icon}
        title={t(`account.help.questions.${name}`)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />}
        hasChevron={false}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded ? (
        <Stack gap="sm" style={styles.answer}>
          <Text>{t(`account.help.answers.${name}`)}</Text>
          {hasPolicyList ? <PolicyList /> : null}
        </Stack>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: SPACING.lg },
  policy: { borderRadius: RADII.field },
});
