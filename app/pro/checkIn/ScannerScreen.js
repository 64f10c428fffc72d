import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, EmptyState } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { AppScreen } from '../../shared/AppScreen';
import { BackHeader } from '../../shared/BackHeader';
import { CameraPermissionBanner } from './CameraPermissionBanner';
import { CheckedInSheet } from './CheckedInSheet';
import { CodeForm } from './CodeForm';
import { ScanFailureSheet } from './ScanFailureSheet';
import { useCheckIn } from './useCheckIn';
import { Viewfinder } from './Viewfinder';

function CameraPrompt({ onAllow }) {
  const { t } = useLocalization();
  return (
    <Card padding="xs">
      <EmptyState
        icon="camera-outline"
        title={t('checkIn.camera.title')}
        message={t('checkIn.camera.message')}
        action={{ label: t('checkIn.camera.allow'), onPress: onAllow }}
      />
    </Card>
  );
}

export function ScannerScreen() {
  const { useCameraPermission } = useServices().device;
  const { t } = useLocalization();
  const permission = useCameraPermission();
  const { attempt, submitCode, submitQrPayload, resetAttempt } = useCheckIn();
  const [prefersManualEntry, setPrefersManualEntry] = useState(false);
  const isCameraRefused = permission.status === 'denied' || permission.status === 'blocked';
  const isManualEntry = prefersManualEntry || isCameraRefused;
  const isScanning = !isManualEntry && permission.status === 'granted';

  function toggleEntryMode() {
    resetAttempt();
    setPrefersManualEntry(!prefersManualEntry);
  }

  const modeButton = (
    <Button
      variant="onImage"
      isCompact
      icon={isManualEntry ? 'scan-outline' : 'keypad'}
      label={isManualEntry ? t('checkIn.scanCode') : t('checkIn.enterCode')}
      disabled={Boolean(attempt.isPending)}
      onPress={toggleEntryMode}
      style={styles.modeButton}
    />
  );

  return (
    <AppScreen
      hasDarkTop
      background="scannerBackground"
      isScrollable={!isScanning}
      header={<BackHeader isOnImage title={t('checkIn.title')} trailing={isCameraRefused ? null : modeButton} />}
    >
      {isScanning ? <Viewfinder isPending={attempt.isPending} onScan={submitQrPayload} /> : null}
      {!isManualEntry && permission.status === 'undetermined' ? (
        <CameraPrompt onAllow={permission.requestPermission} />
      ) : null}
      {isManualEntry && !attempt.bookingId ? <CodeForm error={attempt.error} onSubmit={submitCode} /> : null}
      {isCameraRefused ? <CameraPermissionBanner permission={permission} /> : null}
      {isScanning && attempt.error ? (
        <ScanFailureSheet error={attempt.error} onRetry={() => submitCode(attempt.code)} onClose={resetAttempt} />
      ) : null}
      {attempt.bookingId ? <CheckedInSheet bookingId={attempt.bookingId} onClose={resetAttempt} /> : null}
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  modeButton: { flexShrink: 1 },
});
