export interface Variant {
  width: number;
  colorScheme?: 'dark';
  language?: string;
  textScale?: number;
  /** Applies to every API request. Scenes that need interaction are then skipped. */
  apiFault?: 'stalled' | 'failing' | 'offline';
}

export const VARIANTS = {
  light: { width: 390 },
  dark: { width: 390, colorScheme: 'dark' },
  arabic: { width: 390, language: 'ar' },
  spanish: { width: 390, language: 'es' },
  narrow: { width: 320 },
  'large-text': { width: 390, textScale: 2 },
  tablet: { width: 820 },
  loading: { width: 390, apiFault: 'stalled' },
  error: { width: 390, apiFault: 'failing' },
  offline: { width: 390, apiFault: 'offline' },
} satisfies Record<string, Variant>;
