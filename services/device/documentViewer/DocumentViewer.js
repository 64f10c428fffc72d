import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { handlePageMessage } from './handlePageMessage';
import { VIEWER_HTML } from './viewerHtml';

async function readAssetAsBase64(assetModule) {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri).base64();
}

function ViewerPage({ accessibilityLabel, ...documentProps }) {
  const webViewRef = useRef(null);

  function handleMessage({ nativeEvent }) {
    const postToPage = (message) => webViewRef.current?.postMessage(message);
    return handlePageMessage(nativeEvent.data, { ...documentProps, readAssetAsBase64, postToPage });
  }

  function handleProcessExit() {
    documentProps.onError?.(new Error("the WebView's content process was terminated"));
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ html: VIEWER_HTML }}
      // A URL outside originWhitelist would open in the system browser, so every URL goes to the handler instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      incognito
      nestedScrollEnabled
      onMessage={handleMessage}
      onContentProcessDidTerminate={handleProcessExit}
      onRenderProcessGone={handleProcessExit}
      accessibilityLabel={accessibilityLabel}
      style={styles.webView}
    />
  );
}

/** The app downloads the document and posts its bytes to the page, so the WebView never sees `url`. */
export function DocumentViewer({ style, ...pageProps }) {
  return (
    <View style={style}>
      <ViewerPage key={pageProps.url} {...pageProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
