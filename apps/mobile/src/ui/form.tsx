import { zodResolver } from '@hookform/resolvers/zod';
import type { i18n as I18n } from 'i18next';
import type { ReactElement } from 'react';
import {
  get,
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { translateErrorCode } from '../i18n/error-text';
import { TextField, type TextFieldProps } from './TextField';

/** A custom issue names its translation with `params: {code}`. */
function describeIssue(i18n: I18n, issue: z.core.$ZodIssue | z.core.$ZodRawIssue): string {
  if (issue.code === 'custom' && typeof issue.params?.code === 'string')
    return translateErrorCode(i18n, issue.params.code);
  if (issue.code === 'too_small') {
    if (issue.origin === 'number')
      return i18n.t('validation.numberTooSmall', { limit: issue.minimum });
    return issue.minimum === 1
      ? i18n.t('validation.required')
      : i18n.t('validation.tooShort', { limit: issue.minimum });
  }
  if (issue.code === 'too_big') {
    return i18n.t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.numberTooBig', {
      limit: issue.maximum,
    });
  }
  return i18n.t('validation.invalid');
}

/** A form validated by a domain schema, with its errors in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>
): UseFormReturn<Input, unknown, Output> {
  const { i18n } = useTranslation();
  const resolveSchema = zodResolver(schema);
  return useForm<Input, unknown, Output>({
    defaultValues,
    // A schema's own messages are technical and outrank an error map, so they are replaced here.
    resolver: async (values, context, options) => {
      const result = await resolveSchema(values, context, options);
      for (const issue of (await schema.safeParseAsync(values)).error?.issues.reverse() ?? []) {
        const fieldError = get(result.errors, issue.path.join('.')) as FieldError | undefined;
        if (fieldError) fieldError.message = describeIssue(i18n, issue);
      }
      return result;
    },
  });
}

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FormTextFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={text => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      errorText={fieldState.error?.message ?? props.errorText}
    />
  );
}
