import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBadge } from './ConnectionBadge';
import { Header, type HeaderProps } from './Header';
import { isTabName } from './navigation';
import { createStyles } from './theme';
import { MAX_CONTENT_WIDTH, SPACING } from './tokens';
import { useRefreshControl } from './use-refresh-control';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** The main actions, pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content scrolls itself, as a `List` does; it then gets no padding. */
  isScrollable?: boolean;
  onRefresh?(): unknown;
  maxWidth?: number;
  /** Pass false on a screen that works the same without a connection. */
  showsConnectionBadge?: boolean;
}

/** The frame of every screen: safe areas, header, connection badge and keyboard handling. */
export function Screen({
  children,
  footer,
  isScrollable = true,
  onRefresh,
  maxWidth = MAX_CONTENT_WIDTH,
  showsConnectionBadge = true,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > Math.ceil(bodyHeight);
  // The tab bar covers the bottom inset of a tab screen.
  const bottomInset = isTabName(useRoute().name) ? 0 : insets.bottom;
  const footerView = footer ? (
    <View
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, isScrollable && isOverflowing && styles.dividedFooter]}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: bottomInset,
          paddingHorizontal: Math.max(insets.left, insets.right),
        },
      ]}
    >
      <View style={[styles.column, { maxWidth }]}>
        <Header {...header} />
        {showsConnectionBadge && <ConnectionBadge />}
        {isScrollable ? (
          <>
            <KeyboardAwareScrollView
              bottomOffset={footerHeight + SPACING.xxl}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
              refreshControl={refreshControl}
              onLayout={event => setBodyHeight(event.nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              style={styles.body}
              contentContainerStyle={styles.content}
            >
              {children}
            </KeyboardAwareScrollView>
            {footerView && (
              <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
            )}
          </>
        ) : (
          <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.body}>
            <View style={styles.body}>{children}</View>
            {footerView}
          </KeyboardAvoidingView>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%' },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  // Keeps the footer's text from reading as part of the content that scrolls under it.
  dividedFooter: { borderColor: colors.hairline },
}));
