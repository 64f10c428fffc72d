import { View } from 'react-native';

import { useLocalization } from '../context/LocalizationContext';

/** Lays its children out in the locale's direction. The app root and each Modal need one. */
export function DirectionView({ children }) {
  const { isRtl } = useLocalization();
  const direction = isRtl ? 'rtl' : 'ltr';
  return (
    <View dir={direction} style={{ flex: 1, direction }}>
      {children}
    </View>
  );
}
