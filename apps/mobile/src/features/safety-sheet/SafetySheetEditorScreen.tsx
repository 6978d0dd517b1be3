import {
  CHILD_DETAIL_FIELDS,
  childDetailsSchema,
  type ChildProfile,
} from '@steadykin/domain/child-profiles';
import {
  MAX_SAFETY_CONTACT_COUNT,
  SAFETY_PHOTO_EDGE_PX,
  safetySheetInputSchema,
  type SafetySheet,
} from '@steadykin/domain/safety-sheet';
import { useState, type ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createId } from '../../platform/ids';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormTextField, useSchemaForm } from '../../ui/form';
import { Section } from '../../ui/layout';
import { useRouteParams } from '../../ui/navigation';
import { PhotoField } from '../../ui/PhotoField';
import { ErrorState, Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { FieldError } from '../../ui/TextField';
import { useCloseEditor } from '../../ui/use-close-editor';
import { useFormDraft } from '../../ui/use-form-draft';
import { useRetainedValue } from '../../ui/use-retained-value';
import { EMPTY_CHILD_DETAILS, mergeChildProfile } from '../child-profiles/child-profile';
import { DetailField } from '../child-profiles/DetailField';
import {
  childProfileWriter,
  selectSyncedProfiles,
  useChildProfilesStatus,
} from '../child-profiles/endpoints';
import { useSelectedChild } from '../child-profiles/use-selected-child';
import { safetySheetsApi, safetySheetWriter, selectSafetySheets } from './endpoints';

const formSchema = z.object({ profile: childDetailsSchema, sheet: safetySheetInputSchema });
const SHEET_DETAIL_FIELDS = ['appearance', 'likelyLocations', 'medicalNeeds'] as const;

interface SafetySheetFormProps {
  child: ChildProfile | undefined;
  sheet: SafetySheet | undefined;
}

function SafetySheetForm({ child, sheet }: SafetySheetFormProps): ReactElement {
  const { t } = useTranslation(['safety-sheet', 'child-profiles', 'common']);
  const dispatch = useAppDispatch();
  const [id] = useState(() => child?.id ?? createId());
  const form = useSchemaForm(formSchema, {
    profile: child ?? EMPTY_CHILD_DETAILS,
    sheet: sheet ?? safetySheetInputSchema.parse({}),
  });
  const { control, handleSubmit, formState } = form;
  const photo = useController({ control, name: 'sheet.photoDataUri' });
  const contacts = useFieldArray({ control, name: 'sheet.contacts' });
  const closeEditor = useCloseEditor(formState.isDirty);
  const isProfileChanged = formState.dirtyFields.profile !== undefined;
  useFormDraft(`safety-sheet/${child?.id ?? 'new'}`, form);

  const saveSheet = handleSubmit(input => {
    if (isProfileChanged || !child)
      dispatch(childProfileWriter.saveRecord(mergeChildProfile(child, { ...input.profile, id })));
    dispatch(safetySheetWriter.saveRecord({ ...input.sheet, id }));
    closeEditor();
  });

  return (
    <Screen
      title={t('edit')}
      footer={<Button label={t('common:save')} onPress={() => void saveSheet()} />}
    >
      <FormTextField
        control={control}
        name="profile.nickname"
        label={t('child-profiles:nickname')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="sheet.fullName"
        label={t('fullName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Section title={t('photo')}>
        <PhotoField
          value={photo.field.value ?? null}
          maxEdgePx={SAFETY_PHOTO_EDGE_PX}
          onChange={photo.field.onChange}
        />
        {photo.fieldState.error && <FieldError text={t('common:errors.too_large')} />}
      </Section>
      <Section title={t('contacts')}>
        {contacts.fields.map((field, index) => (
          <Card key={field.id}>
            <FormTextField
              control={control}
              name={`sheet.contacts.${index}.name`}
              label={t('contact.name')}
              autoCapitalize="words"
            />
            <FormTextField
              control={control}
              name={`sheet.contacts.${index}.phone`}
              label={t('contact.phone')}
              keyboardType="phone-pad"
              autoComplete="tel"
            />
            <Button
              variant="urgentText"
              label={t('contact.remove')}
              onPress={() => contacts.remove(index)}
            />
          </Card>
        ))}
        {contacts.fields.length < MAX_SAFETY_CONTACT_COUNT && (
          <Button
            variant="tonal"
            icon="plus"
            label={t('contact.add')}
            onPress={() => contacts.append({ name: '', phone: '' })}
          />
        )}
      </Section>
      <Section title={t('responderDetails')}>
        {SHEET_DETAIL_FIELDS.map(field => (
          <DetailField
            key={field}
            control={control}
            name={`sheet.${field}`}
            label={t(`sections.${field}`)}
            example={t(`examples.${field}`)}
          />
        ))}
      </Section>
      <Section title={t('profileDetails')}>
        <AppText variant="caption" color="muted">
          {t('profileNote')}
        </AppText>
        {CHILD_DETAIL_FIELDS.map(field => (
          <DetailField
            key={field}
            control={control}
            name={`profile.${field}`}
            label={t(`sections.${field}`)}
            example={t(`child-profiles:fields.${field}.example`)}
          />
        ))}
      </Section>
    </Screen>
  );
}

export function SafetySheetEditorScreen(): ReactElement {
  const { t } = useTranslation('safety-sheet');
  const syncedProfiles = useAppSelector(selectSyncedProfiles);
  const profilesStatus = useChildProfilesStatus();
  const query = safetySheetsApi.useListSafetySheetsQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const [child] = useSelectedChild(useRouteParams<'SafetySheetEditor'>()?.childId);
  const sheet = useAppSelector(selectSafetySheets).find(({ id }) => id === child?.id);
  // An empty form must not replace a sheet that has not arrived yet.
  const isSheetUnknown =
    !sheet && !query.data && syncedProfiles?.some(({ id }) => id === child?.id);
  const isChildUnknown = profilesStatus.isLoading || profilesStatus.error !== undefined;
  const error = profilesStatus.error ?? query.error;
  // Once open, the form stays mounted through later refetches, which keeps what was typed.
  const isReady = useRetainedValue(isChildUnknown || isSheetUnknown ? undefined : true);
  if (isReady) return <SafetySheetForm child={child} sheet={sheet} />;
  return (
    <Screen title={t('edit')}>
      {error ? (
        <ErrorState
          error={error}
          onRetry={() => void Promise.all([profilesStatus.refetch(), query.refetch()])}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
