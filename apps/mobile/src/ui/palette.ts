export const LIGHT_PALETTE = {
  primary: '#006B7A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D5EEF2',
  onPrimaryContainer: '#00363F',
  background: '#FAFAFA',
  surface: '#FFFFFF',
  surfaceVariant: '#E8EDEE',
  text: '#171D1E',
  muted: '#4A575A',
  outline: '#6F7C7F',
  hairline: '#DCE3E4',
  urgent: '#B00020',
  onUrgent: '#FFFFFF',
  urgentContainer: '#FDE7E9',
  pending: '#6B4A00',
  pendingContainer: '#FFF1D1',
  correct: '#1B6B45',
  correctContainer: '#DDF3E6',
  scrim: 'rgba(23, 29, 30, 0.5)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  primary: '#5CD6EE',
  onPrimary: '#00303A',
  primaryContainer: '#124B5C',
  onPrimaryContainer: '#C9F1FA',
  background: '#1A1A2E',
  surface: '#16213E',
  surfaceVariant: '#2D3250',
  text: '#EEF1F8',
  muted: '#B4BCD0',
  outline: '#8A93AD',
  hairline: '#2D3250',
  urgent: '#F2A0AC',
  onUrgent: '#3B0A15',
  urgentContainer: '#4A1F2B',
  pending: '#F5CF7A',
  pendingContainer: '#43350F',
  correct: '#8FDDB2',
  correctContainer: '#17402D',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export type Tone = 'neutral' | 'primary' | 'urgent' | 'pending' | 'correct';

export const TONE_COLORS: Record<Tone, { container: ColorName; content: ColorName }> = {
  neutral: { container: 'surfaceVariant', content: 'muted' },
  primary: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  urgent: { container: 'urgentContainer', content: 'urgent' },
  pending: { container: 'pendingContainer', content: 'pending' },
  correct: { container: 'correctContainer', content: 'correct' },
};
