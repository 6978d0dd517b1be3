import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { LiveAnnouncement } from './LiveAnnouncement';
import type { ColorName } from './palette';
import { useTheme } from './theme';
import { TYPOGRAPHY, type TextVariant } from './tokens';

const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];
const FIRST_LETTER = /\p{L}/u;
const RTL_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export type TextDirection = 'ltr' | 'rtl';

/** The direction of the first letter, for text whose language may differ from the interface's. */
export function getTextDirection(text: string): TextDirection {
  return RTL_LETTER.test(FIRST_LETTER.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Defaults to the interface's direction. */
  direction?: TextDirection;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  direction,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors, isRtl } = useTheme();
  const { children, role, 'aria-live': politeness } = props;
  return (
    <>
      <Text
        role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
        {...props}
        style={[
          TYPOGRAPHY[variant],
          {
            color: colors[color],
            flexShrink: 1,
            writingDirection: direction ?? (isRtl ? 'rtl' : 'ltr'),
            textAlign: isCentered ? 'center' : 'auto',
          },
          // Android ignores `writingDirection` and aligns text by the layout direction.
          direction && { direction },
          style,
        ]}
      />
      {politeness && typeof children === 'string' && (
        <LiveAnnouncement
          text={children}
          isAlert={role === 'alert' || politeness === 'assertive'}
        />
      )}
    </>
  );
}
