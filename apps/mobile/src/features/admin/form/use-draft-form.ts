import { findSupportedLanguage, type Language } from '@steadykin/domain';
import { isPlainObject, type RecordValues, type Upload } from '@steadykin/domain/admin';
import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '../../../ui/form';
import { createBlankValues, describeFields, normalizeValues, type Field } from './fields';

interface FieldProblem {
  /** Dotted, such as `content.es.steps.0.title`. */
  path: string;
  message: string;
}

export interface DraftForm {
  /** Selects labels that differ between record types. */
  type: string;
  form: UseFormReturn<RecordValues>;
  fields: Field[];
  draft: RecordValues;
  /** The draft as schema input, which may be invalid. */
  values: RecordValues;
  problems: FieldProblem[];
  /** Changes at each failed submission, and names the input to focus. */
  focusRequest: { path: string } | undefined;
  language: Language;
  setLanguage(language: Language): void;
  mediaUrls: Record<string, string>;
  addUpload(upload: Upload): void;
  isUploading: boolean;
  /** Counts one upload as running until the returned function is called. */
  trackUpload(): () => void;
  submit(onValid: (values: RecordValues) => Promise<void>): Promise<void>;
}

export const DraftFormContext = createContext<DraftForm | undefined>(undefined);

export function useDraftFormContext(): DraftForm {
  const draftForm = useContext(DraftFormContext);
  if (!draftForm) throw new Error('useDraftFormContext must be called below DraftFormContext');
  return draftForm;
}

function listProblems(errors: unknown, path: string[] = []): FieldProblem[] {
  if (isPlainObject(errors) && typeof errors.message === 'string')
    return [{ path: path.join('.'), message: errors.message }];
  if (typeof errors !== 'object' || errors === null) return [];
  return Object.entries(errors).flatMap(([key, child]) =>
    listProblems(child, key === 'root' ? path : [...path, key])
  );
}

/** `uploads` is a form value but no record field, so a restored draft can still show its media. */
function listUploads(draft: RecordValues): Upload[] {
  return (draft.uploads as Upload[] | undefined) ?? [];
}

export function useDraftForm(
  type: string,
  schema: z.ZodObject,
  initialValues: RecordValues,
  initialMediaUrls: Record<string, string> = {}
): DraftForm {
  const fields = useMemo(() => describeFields(schema), [schema]);
  const draftSchema = useMemo(
    () => z.preprocess((draft: RecordValues) => normalizeValues(fields, draft), schema),
    [fields, schema]
  );
  const form = useSchemaForm<RecordValues, RecordValues>(draftSchema, {
    ...createBlankValues(fields),
    ...initialValues,
  } as object);
  const draft = useWatch({ control: form.control }) as RecordValues;
  const [language, setLanguage] = useState<Language>('en');
  const [focusRequest, setFocusRequest] = useState<{ path: string }>();
  const [uploadCount, setUploadCount] = useState(0);

  const uploadUrls = Object.fromEntries(listUploads(draft).map(({ key, url }) => [key, url]));

  const trackUpload = useCallback(() => {
    setUploadCount(count => count + 1);
    return () => setUploadCount(count => count - 1);
  }, []);

  function revealFirstProblem(errors: unknown): void {
    const [problem] = listProblems(errors);
    if (!problem) return;
    setLanguage(findSupportedLanguage(problem.path.split('.')[1] ?? '') ?? language);
    setFocusRequest({ path: problem.path });
  }

  return {
    type,
    form,
    fields,
    draft,
    values: normalizeValues(fields, draft),
    problems: listProblems(form.formState.errors),
    focusRequest,
    language,
    setLanguage(nextLanguage) {
      setFocusRequest(undefined);
      setLanguage(nextLanguage);
    },
    mediaUrls: { ...initialMediaUrls, ...uploadUrls },
    addUpload: upload => form.setValue('uploads', [...listUploads(form.getValues()), upload]),
    isUploading: uploadCount > 0,
    trackUpload,
    submit: onValid => form.handleSubmit(onValid, revealFirstProblem)(),
  };
}
