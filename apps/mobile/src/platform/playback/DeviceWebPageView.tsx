import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebPageViewProps } from '.';

const HTTP_URL = /^https?:\/\//i;

/** Sets no `onMessage`, headers or injected script, so that the page gets no bridge or token. */
export function DeviceWebPageView({ url, title, onLoad, onError }: WebPageViewProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      aria-label={title}
      incognito
      // A URL outside this list would be handed to another app without asking.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => HTTP_URL.test(request.url)}
      mediaPlaybackRequiresUserAction
      mediaCapturePermissionGrantType="deny"
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
