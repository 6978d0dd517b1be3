import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './layout';
import { useRegisterOverlay } from './overlays';
import { createStyles } from './theme';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from './tokens';
import { useAndroidBack } from './use-android-back';

// The title never scrolls, so unbounded scaling would leave no room for the content.
const MAX_TITLE_FONT_SCALE = 1.5;

export interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Moves the screen reader into the sheet; it would otherwise stay on the hidden screen. */
function SheetTitle({ title }: { title: string }): ReactElement {
  const titleView = useRef<View>(null);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => {
      if (titleView.current) AccessibilityInfo.sendAccessibilityEvent(titleView.current, 'focus');
    });
    return () => cancelAnimationFrame(frameId);
  }, []);
  return (
    <View ref={titleView} accessible role="heading" style={{ flexShrink: 1 }}>
      <AppText variant="heading" role="none" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {title}
      </AppText>
    </View>
  );
}

/** The keyboard shrinks the sheet, which can leave the focused field below its visible part. */
function SheetBody({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y) =>
        scrollView.current?.scrollTo({ y: y - SPACING.xxl })
      );
    });
    return () => subscription.remove();
  }, []);
  return (
    <ScrollView ref={scrollView} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

/** A modal bottom sheet, open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useRegisterOverlay();

  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(onClose);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { paddingTop: insets.top + SPACING.xxl }]}
      >
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <View aria-modal onAccessibilityEscape={onClose} style={styles.sheet}>
          <Row isSpaced style={styles.header}>
            <SheetTitle title={title} />
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Row>
          <SheetBody>{children}</SheetBody>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createStyles(colors => ({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.pill,
    borderTopRightRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  header: { paddingStart: SPACING.lg, padding: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
