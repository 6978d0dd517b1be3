import { getTextDirection } from './AppText';
import { useTheme } from './theme';

/** Keeps the punctuation of a user's text in order where it is laid out in the other direction. */
export function useIsolatedText(text: string): string {
  const direction = useTheme().isRtl ? 'rtl' : 'ltr';
  return text && getTextDirection(text) !== direction ? `\u2068${text}\u2069` : text;
}
