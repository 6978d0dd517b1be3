import {
  isSameValue,
  mergeRecordValues,
  RECORD_SCHEMAS,
  selectChangedValues,
  type AdminRecord,
  type MergeConflict,
  type RecordType,
  type RecordValues,
} from '@steadykin/domain/admin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/error-text';
import { createId } from '../../platform/ids';
import { toApiFailure } from '../../sync/http';
import { useToast } from '../../ui/toast';
import { useCloseEditor } from '../../ui/use-close-editor';
import { useFormDraft } from '../../ui/use-form-draft';
import {
  useCreateAdminRecordMutation,
  useLazyGetAdminRecordQuery,
  useUpdateAdminRecordMutation,
} from './endpoints';
import { normalizeValues } from './form/fields';
import { useDraftForm, type DraftForm } from './form/use-draft-form';
import { createRefusal } from './transfers';

const NEW_RECORD_VALUES: Partial<Record<RecordType, RecordValues>> = {
  tips: { audience: 'all' },
  feeds: { isEnabled: true },
  questions: { pool: 'practice' },
  products: { currency: 'USD', isPublished: true },
};

export interface RecordEditor {
  draftForm: DraftForm;
  /** The stored record that the draft is based on. Undefined for a new or deleted record. */
  base: AdminRecord | undefined;
  setBase(record: AdminRecord): void;
  hasChanges: boolean;
  /** Set after another person's save was merged into the draft. */
  conflicts: MergeConflict[] | undefined;
  dismissConflicts(): void;
  error: unknown;
  saveRecord(): Promise<void>;
  closeEditor(): void;
}

export function useRecordEditor(type: RecordType, record: AdminRecord | undefined): RecordEditor {
  const { t } = useTranslation('admin');
  const showToast = useToast();
  const getErrorText = useErrorText();
  const [createRecord] = useCreateAdminRecordMutation();
  const [updateRecord] = useUpdateAdminRecordMutation();
  const [getRecord] = useLazyGetAdminRecordQuery();
  const [id] = useState(() => record?.id ?? createId());
  const [base, setBase] = useState(record);
  const [conflicts, setConflicts] = useState<MergeConflict[]>();
  const [error, setError] = useState<unknown>();
  const draftForm = useDraftForm(
    type,
    RECORD_SCHEMAS[type],
    record?.values ?? NEW_RECORD_VALUES[type] ?? {},
    { ...record?.mediaUrls, ...base?.mediaUrls }
  );
  const { form, fields, values } = draftForm;
  // The version in the key, and the omitted stock, keep a restored draft from undoing later changes.
  useFormDraft(`admin/${type}/${base ? `${id}/${base.version}` : 'new'}`, form, {
    omittedField: base ? 'stock' : undefined,
  });
  const [initialValues] = useState(values);
  const hasChanges = !isSameValue(
    values,
    base ? normalizeValues(fields, base.values) : initialValues
  );
  const closeEditor = useCloseEditor(hasChanges || draftForm.isUploading);

  async function mergeRemoteChanges(staleBase: AdminRecord): Promise<void> {
    const remote = await getRecord({ type, id }).unwrap();
    const merge = mergeRecordValues(
      staleBase.values,
      normalizeValues(fields, form.getValues()),
      remote.values
    );
    form.reset({ ...merge.values, uploads: form.getValues('uploads') });
    setBase(remote);
    setConflicts(merge.conflicts);
  }

  async function showFailure(failure: unknown): Promise<void> {
    const apiFailure = toApiFailure(failure);
    const fieldNames = Object.keys((apiFailure.kind === 'server' && apiFailure.fields) || {});
    if (apiFailure.code === 'edit_conflict' && base)
      return mergeRemoteChanges(base).catch(setError);
    if (apiFailure.code === 'not_found') {
      setBase(undefined);
      return setError(createRefusal('record_deleted'));
    }
    for (const name of fieldNames) form.setError(name, { message: getErrorText(failure) });
    if (fieldNames.length === 0) setError(failure);
  }

  async function storeValues(validValues: RecordValues): Promise<void> {
    // A repeated create returns the first attempt's record, to which later edits are then applied.
    const stored = base ?? (await createRecord({ type, id, values: validValues }).unwrap());
    const changes = selectChangedValues(stored.values, validValues);
    if (Object.keys(changes).length > 0)
      await updateRecord({ type, id, version: stored.version, values: changes }).unwrap();
    showToast(t('editor.saved'));
    closeEditor();
  }

  return {
    draftForm,
    base,
    setBase,
    hasChanges,
    conflicts,
    dismissConflicts: () => setConflicts(undefined),
    error,
    closeEditor,
    saveRecord() {
      setError(undefined);
      return draftForm.submit(validValues => storeValues(validValues).catch(showFailure));
    },
  };
}
