import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { CheckCircle } from './CheckCircle';

export function SuccessMark({ size = 56 }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(0.3));

  useEffect(() => {
    if (isMotionReduced) scale.setValue(1);
    else Animated.spring(scale, { toValue: 1, friction: 5, tension: 120, useNativeDriver: true }).start();
  }, [isMotionReduced, scale]);

  return (
    <Animated.View aria-hidden style={[styles.mark, { transform: [{ scale }] }]}>
      <CheckCircle size={size} fill={colors.successMark} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: { alignSelf: 'center' },
});
