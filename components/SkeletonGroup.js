import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { useLocalization } from '../context/LocalizationContext';
import { useReducedMotion } from '../hooks/useReducedMotion';

const PULSE_DURATION_MS = 1400;

export function SkeletonGroup({ style, children }) {
  const { t } = useLocalization();
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] });

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const pulse = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_DURATION_MS, easing: Easing.linear, useNativeDriver: true }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, phase]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('components.loading')}
      style={[styles.group, { opacity }, style]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
});
