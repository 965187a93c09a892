import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewMessageEvent, type WebViewNavigation } from 'react-native-webview';

import { palette } from '../../theme/tokens';
import type { GameViewProps } from '../nativeViews';
import { parseOrigin } from './parseOrigin';

/**
 * The library opens a URL outside `originWhitelist` in the system browser. Listing every origin
 * leaves the decision to `onShouldStartLoadWithRequest`, which only blocks.
 */
const ALL_ORIGINS = ['*'];

/** Without this handler, Android loads a new window's URL in an invisible web view. */
function ignoreNewWindow(): void {}

export function GameView({
  url,
  title,
  onLoad,
  onLoadError,
  onMessage,
  onTouch,
  onProcessTerminated,
}: GameViewProps) {
  const hasFailedRef = useRef(false);
  const gameOrigin = parseOrigin(url);

  function isOnGameOrigin(pageUrl: string): boolean {
    return gameOrigin !== null && parseOrigin(pageUrl) === gameOrigin;
  }

  function handleLoadError(): void {
    hasFailedRef.current = true;
    onLoadError();
  }

  // The body of an HTTP error response also finishes loading.
  function handleLoad(): void {
    if (!hasFailedRef.current) {
      onLoad();
    }
  }

  // Android allows a navigation when onShouldStartLoadWithRequest takes over 250 ms to answer.
  function handleLoadStart({ nativeEvent }: { nativeEvent: WebViewNavigation }): void {
    if (!isOnGameOrigin(nativeEvent.url)) {
      handleLoadError();
    }
  }

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    if (isOnGameOrigin(nativeEvent.url)) {
      onMessage(nativeEvent.data);
    }
  }

  return (
    <View style={styles.page} onTouchStart={onTouch}>
      <WebView
        source={{ uri: url }}
        accessibilityLabel={title}
        style={styles.page}
        renderError={() => <View style={[StyleSheet.absoluteFill, styles.page]} />}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={request => isOnGameOrigin(request.url)}
        onOpenWindow={ignoreNewWindow}
        onLoadStart={handleLoadStart}
        onLoad={handleLoad}
        onError={handleLoadError}
        onHttpError={handleLoadError}
        onMessage={handleMessage}
        onContentProcessDidTerminate={onProcessTerminated}
        onRenderProcessGone={onProcessTerminated}
        // Android's default profile shares its cookies with the app's own requests.
        profile="games"
        sharedCookiesEnabled={false}
        thirdPartyCookiesEnabled={false}
        allowFileAccess={false}
        mediaCapturePermissionGrantType="deny"
        allowsLinkPreview={false}
        allowsInlineMediaPlayback
        bounces={false}
        overScrollMode="never"
        setBuiltInZoomControls={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.canvas },
});
