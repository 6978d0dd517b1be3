import type { ReactElement } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import { LiveAnnouncement } from './LiveAnnouncement';
import type { ColorName } from './palette';
import { useTheme } from './theme';
import { TYPOGRAPHY, type TextVariant } from './tokens';

const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];
const FIRST_LETTER = /\p{L}/u;
const RTL_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LTR_LETTER = /[A-Za-z\u4E00-\u9FFF]/;
const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' };

export type TextDirection = 'ltr' | 'rtl';

/** The direction of the first letter, for text whose language may differ from the interface's. */
export function getTextDirection(text: string): TextDirection {
  return RTL_LETTER.test(FIRST_LETTER.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}

/**
 * Android takes a paragraph's direction from its first letter, which reorders a sentence that starts
 * with a name in another script. An invisible direction mark corrects that.
 */
function markDirection(text: string, direction: TextDirection): string {
  if (Platform.OS !== 'android' || getTextDirection(text) === direction) return text;
  const isMixed = (direction === 'rtl' ? RTL_LETTER : LTR_LETTER).test(text);
  return isMixed ? `${DIRECTION_MARKS[direction]}${text}` : text;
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
  children,
  ...props
}: AppTextProps): ReactElement {
  const { colors, isRtl } = useTheme();
  const { role, 'aria-live': politeness } = props;
  const writingDirection = direction ?? (isRtl ? 'rtl' : 'ltr');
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
            writingDirection,
            textAlign: isCentered ? 'center' : 'auto',
          },
          // Android ignores `writingDirection` and aligns text by the layout direction.
          direction && { direction },
          style,
        ]}
      >
        {typeof children === 'string' ? markDirection(children, writingDirection) : children}
      </Text>
      {politeness && typeof children === 'string' && (
        <LiveAnnouncement
          text={children}
          isAlert={role === 'alert' || politeness === 'assertive'}
        />
      )}
    </>
  );
}
