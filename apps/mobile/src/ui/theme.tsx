import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  configureFonts,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { useServices } from '../platform/services';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';
import { FONT_FAMILY } from './tokens';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  isRtl: boolean;
}

const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

const ThemeContext = createContext<Theme>({ scheme: 'light', colors: LIGHT_PALETTE, isRtl: false });

function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const colors = PALETTES[scheme];
  const inverse = PALETTES[scheme === 'dark' ? 'light' : 'dark'];
  const { surface } = colors;
  return {
    // Importing `MD3LightTheme` for these values would evaluate all of Paper at startup.
    dark: scheme === 'dark',
    version: 3,
    isV3: true,
    roundness: 4,
    animation: { scale: 1 },
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILY.regular } }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.onPrimaryContainer,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      tertiary: colors.pending,
      onTertiary: colors.pendingContainer,
      tertiaryContainer: colors.pendingContainer,
      onTertiaryContainer: colors.pending,
      error: colors.urgent,
      onError: colors.onUrgent,
      errorContainer: colors.urgentContainer,
      onErrorContainer: colors.urgent,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      inverseSurface: inverse.surfaceVariant,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.primary,
      shadow: '#000000',
      scrim: '#000000',
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

/** Also nests, to give one screen a fixed scheme. */
export function ThemeProvider({
  scheme,
  children,
}: {
  scheme: ColorScheme;
  children: ReactNode;
}): ReactElement {
  const isRtl = useServices().layoutDirection.isRtl();
  const theme = useMemo(() => ({ scheme, colors: PALETTES[scheme], isRtl }), [scheme, isRtl]);
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current color scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Palette) => Styles
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const { scheme, colors } = useTheme();
    return (stylesByScheme[scheme] ??= StyleSheet.create(defineStyles(colors)));
  };
}
