import {
  JOURNAL_INTENSITIES,
  JOURNAL_KINDS,
  JOURNAL_LOCATIONS,
  JOURNAL_SUPPORTS,
  JOURNAL_TRIGGERS,
  type JournalEntry,
} from '@steadykin/domain/journal';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createId } from '../../platform/ids';
import { useAppDispatch } from '../../sync/store-types';
import { Button } from '../../ui/Button';
import { DateRow, TimeRow } from '../../ui/date-time-rows';
import { EmptyState } from '../../ui/EmptyState';
import { FormTextField, useSchemaForm } from '../../ui/form';
import { RowGroup } from '../../ui/ListRow';
import { useRouteParams } from '../../ui/navigation';
import { ErrorState, Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { FieldError } from '../../ui/TextField';
import { useToast } from '../../ui/toast';
import { useCloseEditor } from '../../ui/use-close-editor';
import { useFormDraft } from '../../ui/use-form-draft';
import { useRetainedValue } from '../../ui/use-retained-value';
import { ChildPicker } from '../child-profiles/ChildPicker';
import { useSelectedChild } from '../child-profiles/use-selected-child';
import { ChipField } from './ChipField';
import { createEntryFormSchema, type EntryFormValues } from './entry-form-schema';
import { getCurrentLocalDateTime } from './journal-entry';
import { deleteJournalEntry, saveJournalEntry } from './thunks';
import { UNASSIGNED_CHILD_ID } from './unassigned-entries-slice';
import { useJournal } from './use-journal';

function toggleTag<Tag>(tags: Tag[] | undefined, tag: Tag, isSelected: boolean): Tag[] {
  const otherTags = (tags ?? []).filter(other => other !== tag);
  return isSelected ? [...otherTags, tag] : otherTags;
}

function JournalEntryForm({ entry }: { entry: JournalEntry | undefined }): ReactElement {
  const { t } = useTranslation(['journal', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const params = useRouteParams<'JournalEntryEditor'>();
  const [defaultChild] = useSelectedChild(params?.childId);
  const [chosenChildId, setChosenChildId] = useState<string>();
  const childId = chosenChildId ?? entry?.childId ?? defaultChild?.id ?? UNASSIGNED_CHILD_ID;
  const [id] = useState(() => entry?.id ?? createId());
  const [defaultValues] = useState<EntryFormValues>(() => ({
    kind: JOURNAL_KINDS.find(kind => kind === params?.kind) ?? 'meltdown',
    localDateTime: getCurrentLocalDateTime(),
    triggers: [],
    supports: [],
    location: null,
    intensity: null,
    note: params?.note ?? '',
    ...entry,
    durationMin: String(entry?.durationMin ?? ''),
  }));
  const form = useSchemaForm(createEntryFormSchema(defaultValues.localDateTime), defaultValues);
  const { control, handleSubmit, formState, trigger: validateField } = form;
  const kind = useController({ control, name: 'kind' }).field;
  const triggers = useController({ control, name: 'triggers' }).field;
  const supports = useController({ control, name: 'supports' }).field;
  const location = useController({ control, name: 'location' }).field;
  const intensity = useController({ control, name: 'intensity' }).field;
  const dateTime = useController({ control, name: 'localDateTime' });
  const [date = '', time = ''] = dateTime.field.value.split('T');
  const closeEditor = useCloseEditor(formState.isDirty);
  // An older draft must not replace a prefilled note.
  useFormDraft(params?.note ? undefined : `journal/${entry?.id ?? 'new'}`, form);

  function changeDateTime(localDateTime: string): void {
    dateTime.field.onChange(localDateTime);
    void validateField('localDateTime');
  }

  const saveEntry = handleSubmit(
    input => {
      dispatch(saveJournalEntry({ ...input, id, childId }));
      showToast(t('saved'));
      closeEditor();
    },
    // The date rows take no focus, so their error may be off screen.
    errors => errors.localDateTime?.message && showToast(t('editor.checkDate'))
  );

  function deleteEntry(record: JournalEntry): void {
    dispatch(deleteJournalEntry(record));
    showToast(t('deleted'), {
      label: t('common:undo'),
      onPress: () => dispatch(saveJournalEntry(record)),
    });
    closeEditor();
  }

  return (
    <Screen
      title={t(entry ? 'editor.editTitle' : 'editor.newTitle')}
      footer={<Button label={t('common:save')} onPress={() => void saveEntry()} />}
    >
      <ChildPicker value={childId} onChange={setChosenChildId} />
      <ChipField
        label={t('editor.kind')}
        options={JOURNAL_KINDS}
        selectedValues={[kind.value]}
        getLabel={value => t(`kinds.${value}`)}
        onToggle={value => kind.onChange(value)}
      />
      <RowGroup>
        <DateRow
          title={t('editor.date')}
          value={date}
          onChange={newDate => changeDateTime(`${newDate}T${time}`)}
        />
        <TimeRow
          title={t('editor.time')}
          value={time}
          onChange={newTime => changeDateTime(`${date}T${newTime}`)}
        />
      </RowGroup>
      {dateTime.fieldState.error?.message ? (
        <FieldError text={dateTime.fieldState.error.message} />
      ) : null}
      <ChipField
        label={t('editor.triggers')}
        options={JOURNAL_TRIGGERS}
        selectedValues={triggers.value ?? []}
        getLabel={value => t(`triggers.${value}`)}
        onToggle={(value, isSelected) =>
          triggers.onChange(toggleTag(triggers.value, value, isSelected))
        }
      />
      <ChipField
        label={t('editor.supports')}
        options={JOURNAL_SUPPORTS}
        selectedValues={supports.value ?? []}
        getLabel={value => t(`supports.${value}`)}
        onToggle={(value, isSelected) =>
          supports.onChange(toggleTag(supports.value, value, isSelected))
        }
      />
      <ChipField
        label={t('editor.location')}
        options={JOURNAL_LOCATIONS}
        selectedValues={[location.value]}
        getLabel={value => t(`locations.${value}`)}
        onToggle={(value, isSelected) => location.onChange(isSelected ? value : null)}
      />
      <ChipField
        label={t('editor.intensity')}
        options={JOURNAL_INTENSITIES}
        selectedValues={[intensity.value]}
        getLabel={value => t(`intensities.${value}`)}
        onToggle={(value, isSelected) => intensity.onChange(isSelected ? value : null)}
      />
      <FormTextField
        control={control}
        name="durationMin"
        label={t('editor.duration')}
        keyboardType="number-pad"
      />
      <FormTextField control={control} name="note" label={t('editor.note')} multiline />
      {entry && (
        <Button
          variant="urgentText"
          icon="trash-can-outline"
          label={t('editor.delete')}
          onPress={() => deleteEntry(entry)}
        />
      )}
    </Screen>
  );
}

function SavedEntryEditor({
  id,
  childId,
}: {
  id: string;
  childId: string | undefined;
}): ReactElement {
  const { t } = useTranslation(['journal', 'common']);
  const [child] = useSelectedChild(childId);
  const { entries, isLoading, error, refetch } = useJournal(child?.id);
  const entry = useRetainedValue(entries.find(candidate => candidate.id === id));
  if (entry) return <JournalEntryForm entry={entry} />;

  function renderMissingEntry(): ReactElement {
    if (isLoading) return <Skeleton />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return <EmptyState icon="notebook-outline" title={t('common:errors.not_found')} />;
  }
  return <Screen title={t('editor.editTitle')}>{renderMissingEntry()}</Screen>;
}

export function JournalEntryEditorScreen(): ReactElement {
  const params = useRouteParams<'JournalEntryEditor'>();
  if (!params?.id) return <JournalEntryForm entry={undefined} />;
  return <SavedEntryEditor key={params.id} id={params.id} childId={params.childId} />;
}
