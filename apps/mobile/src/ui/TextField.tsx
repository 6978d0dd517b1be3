import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type KeyboardTypeOptions, type TextInputProps } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon, LeadingIcon } from './Icon';
import { Column, Row } from './layout';
import { createStyles, useTheme } from './theme';
import { MIN_TOUCH_TARGET, RADIUS, SPACING, TYPOGRAPHY } from './tokens';

// iOS orders text without letters by `writingDirection`, and Android by the view's `direction`.
const LTR_INPUT_STYLE = { direction: 'ltr', writingDirection: 'ltr', textAlign: 'left' } as const;

// An address or number reads left to right in every language.
const LTR_KEYBOARD_TYPES: KeyboardTypeOptions[] = [
  'decimal-pad',
  'email-address',
  'number-pad',
  'numbers-and-punctuation',
  'numeric',
  'phone-pad',
  'url',
];

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  errorText?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  errorText,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme, isRtl } = useTheme();
  const isLtrOnly = LTR_KEYBOARD_TYPES.includes(props.keyboardType ?? 'default');
  return (
    <Column gap="xs">
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.primary}
        keyboardAppearance={scheme}
        {...props}
        style={[
          styles.input,
          isRtl && (isLtrOnly ? LTR_INPUT_STYLE : styles.rtlInput),
          props.multiline && styles.multilineInput,
          Boolean(errorText) && styles.invalidInput,
          style,
        ]}
      />
      {errorText ? (
        <FieldError text={errorText} />
      ) : hint ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export function FieldError({ text }: { text: string }): ReactElement {
  return (
    <Row gap="xs" align="flex-start">
      <LeadingIcon textVariant="caption" name="alert-circle-outline" size={20} color="urgent" />
      <AppText variant="caption" color="urgent" role="alert" aria-live="polite">
        {text}
      </AppText>
    </Row>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  onSubmit?(): void;
}

export function SearchField({
  label,
  value,
  onChangeText,
  onSubmit,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme, isRtl } = useTheme();
  return (
    <Row style={styles.search}>
      <Icon name="magnify" color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={120}
        style={[styles.searchInput, isRtl && styles.rtlInput]}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('clearSearch')} onPress={() => onChangeText('')} />
      )}
    </Row>
  );
}

const useStyles = createStyles(colors => {
  const text = {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    minHeight: MIN_TOUCH_TARGET,
  };
  return {
    input: {
      ...text,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    multilineInput: { minHeight: 120, borderRadius: RADIUS.card, textAlignVertical: 'top' },
    // Unlike `Text`, an input is not mirrored by `I18nManager`.
    rtlInput: { textAlign: 'right' },
    invalidInput: { borderColor: colors.urgent },
    search: {
      paddingStart: SPACING.lg,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surfaceVariant,
    },
    searchInput: { ...text, flex: 1, minWidth: 0 },
  };
});
