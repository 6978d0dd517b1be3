import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAppStore } from '../sync/store-types';
import { formDraftRemoved, formDraftSaved, readFormDraft } from './form-drafts-slice';

interface FormDraftOptions<Input> {
  /** A field that is not stored, and so keeps its initial value in a restored form. */
  omittedField?: keyof Input & string;
  /** Removes the draft while the screen stays open. */
  isSubmitted?: boolean;
}

/**
 * Stores a form's values until the user leaves its screen, and restores them if the app was
 * terminated or the session expired first. An undefined `draftKey` disables both.
 */
export function useFormDraft<Input extends FieldValues, Output>(
  draftKey: string | undefined,
  { getValues, reset, subscribe }: UseFormReturn<Input, unknown, Output>,
  { omittedField, isSubmitted = false }: FormDraftOptions<Input> = {}
): void {
  const store = useAppStore();
  const navigation = useNavigation();

  useEffect(() => {
    if (!draftKey) return undefined;
    if (isSubmitted) return void store.dispatch(formDraftRemoved(draftKey));
    const draft = readFormDraft(store.getState(), draftKey);
    if (draft) reset({ ...getValues(), ...draft }, { keepDefaultValues: true });

    // A discard guard can cancel the removal, so the draft is kept until the screen unmounts.
    let isRemovalRequested = false;
    const removeListener = navigation.addListener('beforeRemove', () => {
      isRemovalRequested = true;
    });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values, name }) {
        // An update without a field name comes from mounting or resetting the form.
        if (!name) return;
        const storedValues = omittedField ? { ...values, [omittedField]: undefined } : values;
        store.dispatch(formDraftSaved({ draftKey, values: storedValues }));
      },
    });
    return () => {
      removeListener();
      unsubscribe();
      if (isRemovalRequested) store.dispatch(formDraftRemoved(draftKey));
    };
  }, [draftKey, getValues, isSubmitted, navigation, omittedField, reset, store, subscribe]);
}
