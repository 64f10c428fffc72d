import { StyleSheet, View } from 'react-native';

import { Row, Stack, Text } from '../../../components';
import { RADII } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useTheme } from '../../../context/ThemeContext';

const STEPS = ['upload', 'review', 'verified'];

/** Decorative: the status card's text names the same step. */
export function VerificationSteps({ currentStep }) {
  const { colors } = useTheme();
  const { t } = useLocalization();

  return (
    <Row aria-hidden gap="xs" align="start">
      {STEPS.map((step, index) => {
        const isReached = index <= STEPS.indexOf(currentStep);
        return (
          <Stack key={step} flex={1} gap="xs">
            <View style={[styles.bar, { backgroundColor: isReached ? colors.primary : colors.border }]} />
            <Text variant="small" color={isReached ? 'primary' : 'textMuted'}>
              {t(`verification.steps.${step}`)}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADII.pill },
});
