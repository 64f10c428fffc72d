import { Asset } from 'expo-asset';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { downloadAsBase64 } from '../../../services/device/documentViewer/downloadAsBase64';
import { handlePageMessage } from '../../../services/device/documentViewer/handlePageMessage';
import { VIEWER_HTML } from '../../../services/device/documentViewer/viewerHtml';

const WEBVIEW_BRIDGE = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;
const FRAME_HTML = VIEWER_HTML.replace('<head>', `<head>${WEBVIEW_BRIDGE}`);
const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0, colorScheme: 'normal' };

function readAssetAsBase64(assetModule) {
  return downloadAsBase64(Asset.fromModule(assetModule).uri);
}

/** Loads the phone's viewer page in a sandboxed iframe. */
export function BrowserDocumentViewer({ accessibilityLabel, style, ...documentProps }) {
  const frameRef = useRef(null);

  useEffect(() => {
    function handleWindowMessage({ source, data }) {
      if (source !== frameRef.current?.contentWindow) return;
      const postToPage = (message) => source.postMessage(message, '*');
      handlePageMessage(data, { ...documentProps, readAssetAsBase64, postToPage });
    }
    window.addEventListener('message', handleWindowMessage);
    return () => window.removeEventListener('message', handleWindowMessage);
  });

  return (
    <View style={style}>
      <iframe
        key={documentProps.url}
        ref={frameRef}
        title={accessibilityLabel}
        sandbox="allow-scripts"
        srcDoc={FRAME_HTML}
        style={FRAME_STYLE}
      />
    </View>
  );
}
