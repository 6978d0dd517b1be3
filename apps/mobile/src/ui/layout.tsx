import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type FlexAlignType, type ViewProps } from 'react-native';
import { AppText } from './AppText';
import { useTheme } from './theme';
import { MAX_CONTENT_WIDTH, SPACING, type Spacing } from './tokens';

interface LayoutProps extends ViewProps {
  gap?: Spacing | 'none';
  align?: FlexAlignType;
  /** Fills the remaining space of its parent. */
  grows?: boolean;
}

export function Column({ gap = 'md', align, grows, style, ...props }: LayoutProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        { gap: gap === 'none' ? 0 : SPACING[gap], alignItems: align },
        grows && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wraps,
  isSpaced,
  style,
  ...props
}: LayoutProps & { wraps?: boolean; isSpaced?: boolean }): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[
        {
          flexDirection: 'row',
          flexWrap: wraps ? 'wrap' : 'nowrap',
          justifyContent: isSpaced ? 'space-between' : 'flex-start',
        },
        style,
      ]}
    />
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm" style={{ marginTop: SPACING.sm }}>
      <Row isSpaced>
        <AppText variant="heading">{title}</AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}

/** How many columns of `minColumnWidth`, which grows with the font scale, fit a screen's content. */
export function useColumnCount(minColumnWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(1, Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / (minColumnWidth * fontScale)));
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.hairline }} />;
}
