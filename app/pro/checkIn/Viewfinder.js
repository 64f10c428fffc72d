import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Stack, Text } from '../../../components';
import { RADII, SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { useOfflineReason } from '../../../hooks/useOfflineReason';

export function Viewfinder({ isPending, onScan }) {
  const { QrScanner } = useServices().device;
  const { colors } = useTheme();
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const offlineReason = useOfflineReason();
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleScan(payload) {
    if (!offlineReason) onScan(payload);
  }

  return (
    <Stack flex={1}>
      {isFocused ? <QrScanner isTorchOn={isTorchOn} onScan={handleScan} style={StyleSheet.absoluteFill} /> : null}
      <Stack flex={1} gap="lg" padding="lg" align="center" style={{ marginBottom: insets.bottom }}>
        <Stack flex={1} />
        <View style={[styles.frame, { borderColor: colors.accent }]}>
          {isPending ? <ActivityIndicator aria-hidden size="large" color={colors.onImage} /> : null}
        </View>
        <View aria-live="polite" style={[styles.hint, { backgroundColor: colors.scannerBackground }]}>
          <Text color="onImage" align="center">
            {isPending ? t('checkIn.checking') : (offlineReason ?? t('checkIn.hint'))}
          </Text>
        </View>
        <Stack flex={6} />
        <IconButton
          variant={isTorchOn ? 'primary' : 'onImage'}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          size={26}
          label={isTorchOn ? t('checkIn.torchOff') : t('checkIn.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torchButton}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, width: 228, height: 228, justifyContent: 'center', borderWidth: 4, borderRadius: 32 },
  hint: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderRadius: RADII.sheet },
  torchButton: { width: 60, height: 60 },
});
