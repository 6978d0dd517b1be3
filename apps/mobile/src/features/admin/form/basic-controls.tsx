import { DateTime } from 'luxon';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput } from 'react-native';
import { AppText, getTextDirection } from '../../../ui/AppText';
import { DateRow, TimeRow } from '../../../ui/date-time-rows';
import { Column } from '../../../ui/layout';
import { ChoiceRow, RowGroup } from '../../../ui/ListRow';
import { SelectRow, type Option } from '../../../ui/OptionSheet';
import { FieldError, TextField, type TextFieldProps } from '../../../ui/TextField';
import { getOptionLabel } from '../record-appearance';
import { useFieldText, type ControlProps } from './field-text';
import { parseDecimal, parseInteger } from './numbers';
import { useDraftFormContext } from './use-draft-form';

const MIN_WRAPPED_LENGTH = 300;
const WRAPPED_INPUT_HEIGHT = 72;

const INPUT_PROPS_BY_NAME: Record<string, Partial<TextFieldProps>> = {
  phone: { keyboardType: 'phone-pad' },
  number: { keyboardType: 'phone-pad' },
  slug: { autoCapitalize: 'none', autoCorrect: false },
  currency: { autoCapitalize: 'characters', autoCorrect: false, maxLength: 3 },
};

/** A text input that shows its field's hint or error, and takes focus when a submission fails at it. */
export function FieldInput({
  control,
  ...props
}: { control: Omit<ControlProps, 'onChange'> } & Partial<TextFieldProps>): ReactElement {
  const { t } = useTranslation('admin');
  const { focusRequest } = useDraftFormContext();
  const inputRef = useRef<TextInput>(null);
  const { field, path, label } = control;
  useEffect(() => {
    if (focusRequest?.path === path) inputRef.current?.focus();
  }, [focusRequest, path]);
  return (
    <TextField
      ref={inputRef}
      label={label}
      placeholder={field.isRequired ? undefined : t('form.optional')}
      {...useFieldText(control)}
      {...props}
    />
  );
}

export function TextControl({ onChange, ...control }: ControlProps<string>): ReactElement {
  const { field } = control;
  const text = control.value ?? '';
  // A long single-line value wraps so that all of it shows, and Return still adds no line break.
  const isWrapped = field.kind === 'text' && (field.maxLength ?? 0) >= MIN_WRAPPED_LENGTH;
  return (
    <FieldInput
      control={control}
      value={text}
      onChangeText={onChange}
      multiline={field.kind === 'multiline' || isWrapped}
      submitBehavior={isWrapped ? 'blurAndSubmit' : undefined}
      style={[
        isWrapped && { minHeight: WRAPPED_INPUT_HEIGHT },
        text !== '' && { writingDirection: getTextDirection(text) },
      ]}
      {...(field.kind === 'url' && {
        keyboardType: 'url',
        autoCapitalize: 'none',
        autoCorrect: false,
      })}
      {...INPUT_PROPS_BY_NAME[field.name]}
    />
  );
}

export function NumberControl({
  onChange,
  isSigned,
  ...control
}: ControlProps<number> & { isSigned?: boolean }): ReactElement {
  const [text, setText] = useState('');
  const value = control.value ?? null;
  const { field } = control;
  const parseNumber = field.kind === 'number' && field.isInteger ? parseInteger : parseDecimal;
  // iOS has no number pad with a minus sign.
  const signedKeyboard = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return (
    <FieldInput
      control={control}
      keyboardType={isSigned ? signedKeyboard : 'decimal-pad'}
      // The typed text, such as "1.", is shown for as long as it stands for the value.
      value={Object.is(parseNumber(text), value) ? text : String(value ?? '')}
      onChangeText={nextText => {
        setText(nextText);
        onChange(parseNumber(nextText));
      }}
    />
  );
}

/** A list of short texts, one on each line. */
export function LinesControl({ onChange, ...control }: ControlProps<string[]>): ReactElement {
  const { problems } = useDraftFormContext();
  const problem = problems.find(
    ({ path }) => path === control.path || path.startsWith(`${control.path}.`)
  );
  return (
    <FieldInput
      control={control}
      multiline
      value={control.value?.join('\n') ?? ''}
      onChangeText={text => onChange(text.split('\n'))}
      errorText={problem?.message}
    />
  );
}

/** Puts a field's hint or error below a control that is not a text input. */
export function FieldFrame({
  control,
  hasLabel,
  children,
}: {
  control: Omit<ControlProps, 'onChange'>;
  hasLabel?: boolean;
  children: ReactNode;
}): ReactElement {
  const { hint, errorText } = useFieldText(control);
  return (
    <Column gap="xs">
      {hasLabel && <AppText variant="label">{control.label}</AppText>}
      {children}
      {errorText ? <FieldError text={errorText} /> : null}
      {hint ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export function BooleanControl({
  label,
  value,
  onChange,
  ...control
}: ControlProps<boolean>): ReactElement {
  const { hint } = useFieldText({ ...control, value });
  return (
    <RowGroup>
      <ChoiceRow
        role="switch"
        title={label}
        description={hint}
        isChecked={value ?? false}
        onChange={onChange}
      />
    </RowGroup>
  );
}

export function SelectControl({
  onChange,
  options,
  ...control
}: ControlProps<string> & { options?: Option<string | null>[] }): ReactElement {
  const { t } = useTranslation('admin');
  const { type } = useDraftFormContext();
  const { field, label, value } = control;
  const schemaOptions =
    field.kind === 'select'
      ? field.options.map(option => ({
          value: option,
          label: getOptionLabel(t, type, field.name, option),
        }))
      : [];
  return (
    <FieldFrame control={control}>
      <RowGroup>
        <SelectRow<string | null>
          title={label}
          options={options ?? schemaOptions}
          value={value}
          onChange={onChange}
        />
      </RowGroup>
    </FieldFrame>
  );
}

export function DateControl({ onChange, ...control }: ControlProps<string>): ReactElement {
  const { t } = useTranslation('admin');
  const { field, label, value } = control;
  return (
    <FieldFrame control={control}>
      <RowGroup>
        {field.absence && (
          <ChoiceRow
            role="switch"
            title={t('form.setDate')}
            isChecked={Boolean(value)}
            onChange={hasDate => onChange(hasDate ? DateTime.now().toISODate() : null)}
          />
        )}
        {value ? <DateRow title={label} value={value} onChange={onChange} /> : null}
      </RowGroup>
    </FieldFrame>
  );
}

export function InstantControl({ onChange, ...control }: ControlProps<string>): ReactElement {
  const { t } = useTranslation('admin');
  const [date = '', time = ''] = (
    DateTime.fromISO(control.value ?? '').toISO({ includeOffset: false }) ?? ''
  ).split('T');
  const setInstant = (nextDate: string, nextTime: string): void =>
    onChange(DateTime.fromISO(`${nextDate}T${nextTime}`).toUTC().toISO());
  return (
    <FieldFrame control={control}>
      <RowGroup>
        <DateRow
          title={control.label}
          value={date}
          onChange={nextDate => setInstant(nextDate, time)}
        />
        <TimeRow
          title={t('form.time')}
          value={time}
          onChange={nextTime => setInstant(date, nextTime)}
        />
      </RowGroup>
    </FieldFrame>
  );
}
