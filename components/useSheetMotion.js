import { useCallback, useEffect, useMemo, useState } from 'react';
import { Animated, Easing, PanResponder, useWindowDimensions } from 'react-native';

import { useReducedMotion } from '../hooks/useReducedMotion';

const SLIDE_DURATION_MS = 260;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 0.8;

/** Slides a sheet in on mount, and returns the `panHandlers` with which it is dragged down to call `onClose`. */
export function useSheetMotion(onClose) {
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(height / 2));

  const slideIn = useCallback(() => {
    const duration = isMotionReduced ? 0 : SLIDE_DURATION_MS;
    Animated.timing(translateY, {
      toValue: 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [isMotionReduced, translateY]);

  useEffect(slideIn, [slideIn]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy, vy }) => {
          if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY) onClose();
          // `onClose` may keep the sheet open, for example during a save.
          slideIn();
        },
        onPanResponderTerminate: slideIn,
      }),
    [onClose, slideIn, translateY],
  );

  const scrimOpacity = translateY.interpolate({
    inputRange: [0, height / 2],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });

  return { translateY, scrimOpacity, panHandlers };
}
