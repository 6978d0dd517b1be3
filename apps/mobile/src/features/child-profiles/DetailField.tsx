import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../ui/form';

interface DetailFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  example: string;
}

/** A field for a sentence or two about the child. */
export function DetailField<Input extends FieldValues, Output>({
  example,
  ...props
}: DetailFieldProps<Input, Output>): ReactElement {
  return <FormTextField {...props} hint={example} multiline style={styles.input} />;
}

const styles = StyleSheet.create({ input: { minHeight: 76 } });
