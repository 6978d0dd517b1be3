import type { AppServices } from '@steadykin/mobile/src/platform/services';
import { createApp } from '@steadykin/mobile/src/shell/create-app';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

const PHONE_WIDTH = 430;
// On a phone, a multiline field grows with its text and the caret alone marks the focused field.
const PAGE_STYLE =
  'body { background: #8A93AD33 !important } textarea { field-sizing: content } input, textarea { outline: none }';

function renderNewApp(createServices: () => AppServices): ReactElement {
  const services = createServices();
  const App = createApp(services);
  const maxWidth = localStorage.getItem('preview/isFullWidth') ? undefined : PHONE_WIDTH;
  // React Native for Web takes the layout direction from `dir`.
  const direction = { dir: services.layoutDirection.isRtl() ? 'rtl' : 'ltr' };
  // A modal renders outside this view; on a phone it has the app's direction.
  document.body.dir = direction.dir;
  return (
    <View
      {...direction}
      style={{ flex: 1, width: '100%', maxWidth, marginHorizontal: 'auto', overflow: 'hidden' }}
    >
      <style>{PAGE_STYLE}</style>
      <App />
    </View>
  );
}

/** Centers the app at phone width. Screenshot scenes restart it with two window events. */
export function createPhoneFrame(createServices: () => AppServices): () => ReactElement | null {
  return function PhoneFrame() {
    const [app, setApp] = useState<ReactElement | null>(() => renderNewApp(createServices));
    useEffect(() => {
      const listeners = new AbortController();
      addEventListener('preview:stop', () => setApp(null), listeners);
      addEventListener('preview:start', () => setApp(renderNewApp(createServices)), listeners);
      return () => listeners.abort();
    }, []);
    return app;
  };
}
