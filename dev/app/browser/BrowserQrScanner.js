import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';

/** Reports pasted text as a scan: copy a ticket's QR payload and paste it while this view is mounted. */
export function BrowserQrScanner({ isTorchOn, onScan, style }) {
  useEffect(() => {
    function handlePaste(event) {
      if (!(event.target instanceof HTMLInputElement)) onScan(event.clipboardData.getData('text'));
    }
    window.addEventListener('paste', handlePaste);
    return () => window.removeEventListener('paste', handlePaste);
  }, [onScan]);

  return <LinearGradient colors={isTorchOn ? ['#2C4462', '#4C6683'] : ['#16263C', '#2B415B']} style={style} />;
}
