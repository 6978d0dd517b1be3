import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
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

export interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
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
            <AppText variant="heading">{title}</AppText>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            {children}
          </ScrollView>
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
