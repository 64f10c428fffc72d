import { View } from 'react-native';

import { useLocalization } from '../context/LocalizationContext';
import { useTheme } from '../context/ThemeContext';
import { CheckCircle } from './CheckCircle';

export function Tick({ size = 16 }) {
  const { colors } = useTheme();
  const { t } = useLocalization();
  return (
    <View accessible role="img" aria-label={t('components.tick')}>
      <CheckCircle size={size} fill={colors.tick} />
    </View>
  );
}
