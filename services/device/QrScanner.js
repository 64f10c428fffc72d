import { CameraView } from 'expo-camera';

/** Calls `onScan` several times a second for as long as a QR code is in view. */
export function QrScanner({ isTorchOn, onScan, style }) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={style}
    />
  );
}
