import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { readJson } from '../../utils/readJson';

/**
 * Holds the server's viewer page at `url`. `ref.call(name, value)` runs one of the page's commands,
 * and `onNews` hears what the page tells, or `{ failure }` when the page itself is lost.
 */
export default function ViewerFrame({ ref, url, title, onNews }) {
  const webView = useRef(null);
  const failWith = (failure) => () => onNews({ failure });

  useImperativeHandle(ref, () => ({
    // Android lets a navigation through when the app is slow to refuse it, so the page checks too.
    call: (name, value) =>
      webView.current.injectJavaScript(
        `if (location.href === ${JSON.stringify(url)}) viewer.${name}(${JSON.stringify(value)}); true;`,
      ),
  }));

  return (
    <WebView
      ref={webView}
      testID="viewer"
      aria-label={title}
      source={{ uri: url }}
      // An address that is not on this list would be handed to the phone's browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => request.url === url}
      onMessage={({ nativeEvent }) => onNews(readJson(nativeEvent.data))}
      onError={failWith('unreachable')}
      onHttpError={failWith('unreachable')}
      onRenderProcessGone={failWith('stopped')}
      onContentProcessDidTerminate={failWith('stopped')}
      allowsLinkPreview={false}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
