import type { WebPageViewProps } from '@steadykin/mobile/src/platform/playback';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

/** Fetches the page itself, because an iframe does not report a page that refuses to be framed. */
export function BrowserWebPageView({
  url,
  title,
  onLoad,
  onError,
}: WebPageViewProps): ReactElement | null {
  const [html, setHtml] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    async function fetchPage(): Promise<string> {
      const response = await fetch(url, { credentials: 'omit' });
      if (!response.ok) throw new Error(`${url} answered with status ${response.status}`);
      return response.text();
    }
    fetchPage().then(setHtml, () => reportError());
  }, [url]);

  if (html === undefined) return null;
  return (
    <iframe title={title} sandbox="" srcDoc={html} onLoad={onLoad} style={{ flex: 1, border: 0 }} />
  );
}
