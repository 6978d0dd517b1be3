import {
  MAX_SCHEDULE_STEP_COUNT,
  selectUsedPhotos,
  visualScheduleInputSchema,
  type ScheduleStep,
} from '@steadykin/domain/visual-schedules';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createId } from '../../platform/ids';
import { useAppDispatch } from '../../sync/store-types';
import { Button, IconButton } from '../../ui/Button';
import { FormTextField, useSchemaForm } from '../../ui/form';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/toast';
import { useCloseEditor } from '../../ui/use-close-editor';
import { useFormDraft } from '../../ui/use-form-draft';
import { useRetainedValue } from '../../ui/use-retained-value';
import { scheduleWriter, type ScheduleWithPhotos } from './endpoints';
import { StepEditor } from './StepEditor';
import { findTemplateId, getStepMarker } from './templates';
import { MissingScheduleScreen, useSchedule } from './use-schedule';

function createEmptyStep(): ScheduleStep {
  return { id: createId(), label: '', symbol: 'reward', photoId: null, durationMin: null };
}

function createDraft(
  template: ScheduleWithPhotos | undefined,
  kind: string | undefined
): ScheduleWithPhotos {
  if (template)
    return {
      ...template,
      id: createId(),
      steps: template.steps.map(step => ({ ...step, id: createId() })),
    };
  const draft = { id: createId(), title: '', photos: {} };
  return kind === 'first_then'
    ? { ...draft, kind, steps: [createEmptyStep(), createEmptyStep()] }
    : { ...draft, kind: 'sequence', steps: [createEmptyStep()] };
}

function ScheduleEditor({ source }: { source: ScheduleWithPhotos | undefined }): ReactElement {
  const { t } = useTranslation('visual-schedules');
  const { t: tCommon } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { replace } = useNavigator();
  const params = useRouteParams<'VisualScheduleEditor'>();
  const isNew = !source || findTemplateId(source.id) !== undefined;
  const [schedule] = useState(() => (isNew ? createDraft(source, params?.kind) : source));
  const form = useSchemaForm(visualScheduleInputSchema, schedule);
  const { fields, append, swap, remove, insert } = useFieldArray({
    control: form.control,
    name: 'steps',
  });
  const closeEditor = useCloseEditor(form.formState.isDirty);
  useFormDraft(`visual-schedule/${source?.id ?? schedule.kind}`, form);
  const isSequence = schedule.kind === 'sequence';

  const saveSchedule = form.handleSubmit(input => {
    const photos = selectUsedPhotos(input.steps, input.photos);
    dispatch(scheduleWriter.saveRecord({ ...input, id: schedule.id, photos }));
    closeEditor(isNew ? () => replace('VisualSchedule', { id: schedule.id }) : undefined);
  });

  function removeStep(index: number): void {
    const step = form.getValues(`steps.${index}`);
    remove(index);
    showToast(t('editor.stepRemoved'), {
      label: tCommon('undo'),
      onPress() {
        if (form.getValues('steps').length < MAX_SCHEDULE_STEP_COUNT)
          insert(index, step, { shouldFocus: false });
      },
    });
  }

  return (
    <Screen
      title={t(isNew ? 'create' : 'editor.editTitle')}
      footer={<Button label={tCommon('save')} onPress={() => void saveSchedule()} />}
    >
      <FormTextField control={form.control} name="title" label={t('editor.name')} />
      {fields.map((field, index) => {
        const step = isSequence
          ? t('editor.step', { number: index + 1 })
          : getStepMarker(schedule.kind, index, t);
        return (
          <StepEditor key={field.id} form={form} index={index} name={step}>
            <IconButton
              icon="arrow-up"
              label={t('editor.moveUp', { step })}
              isDisabled={index === 0}
              onPress={() => swap(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('editor.moveDown', { step })}
              isDisabled={index === fields.length - 1}
              onPress={() => swap(index, index + 1)}
            />
            {isSequence && (
              <IconButton
                icon="trash-can-outline"
                label={t('editor.remove', { step })}
                isDisabled={fields.length === 1}
                onPress={() => removeStep(index)}
              />
            )}
          </StepEditor>
        );
      })}
      {isSequence && fields.length < MAX_SCHEDULE_STEP_COUNT && (
        <Button
          variant="tonal"
          icon="plus"
          label={t('editor.addStep')}
          onPress={() => append(createEmptyStep(), { shouldFocus: false })}
        />
      )}
    </Screen>
  );
}

export function VisualScheduleEditorScreen(): ReactElement {
  const id = useRouteParams<'VisualScheduleEditor'>()?.id;
  const source = useRetainedValue(useSchedule(id ?? ''));
  return id && !source ? <MissingScheduleScreen /> : <ScheduleEditor source={source} />;
}
