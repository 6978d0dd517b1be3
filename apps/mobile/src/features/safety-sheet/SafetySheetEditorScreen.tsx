import {
  CHILD_DETAIL_FIELDS,
  childProfileInputSchema,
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
import { selectIsOnline } from '../../sync/connection';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormTextField, useSchemaForm } from '../../ui/form';
import { Section } from '../../ui/layout';
import { useRouteParams } from '../../ui/navigation';
import { PhotoField } from '../../ui/PhotoField';
import { Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { FieldError } from '../../ui/TextField';
import { useCloseEditor } from '../../ui/use-close-editor';
import { useRetainedValue } from '../../ui/use-retained-value';
import { DetailField } from '../child-profiles/DetailField';
import { childProfileWriter, useChildProfilesStatus } from '../child-profiles/endpoints';
import { useSelectedChild } from '../child-profiles/use-selected-child';
import { safetySheetsApi, safetySheetWriter, selectSafetySheets } from './endpoints';

const formSchema = z.object({ profile: childProfileInputSchema, sheet: safetySheetInputSchema });
const SHEET_DETAIL_FIELDS = ['appearance', 'likelyLocations', 'medicalNeeds'] as const;

interface SafetySheetFormProps {
  child: ChildProfile | undefined;
  sheet: SafetySheet | undefined;
}

function SafetySheetForm({ child, sheet }: SafetySheetFormProps): ReactElement {
  const { t } = useTranslation(['safety-sheet', 'child-profiles', 'common']);
  const dispatch = useAppDispatch();
  const [id] = useState(() => child?.id ?? createId());
  const { control, handleSubmit, formState } = useSchemaForm(formSchema, {
    profile: child ?? {
      nickname: '',
      communication: '',
      sensitivities: '',
      interests: '',
      calmingStrategies: '',
    },
    sheet: sheet ?? safetySheetInputSchema.parse({}),
  });
  const photo = useController({ control, name: 'sheet.photoDataUri' });
  const contacts = useFieldArray({ control, name: 'sheet.contacts' });
  const closeEditor = useCloseEditor(formState.isDirty);
  const isProfileChanged = formState.dirtyFields.profile !== undefined;

  const saveSheet = handleSubmit(input => {
    if (isProfileChanged) dispatch(childProfileWriter.saveRecord({ ...input.profile, id }));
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
  const isOnline = useAppSelector(selectIsOnline);
  const profilesStatus = useChildProfilesStatus();
  const query = safetySheetsApi.useListSafetySheetsQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const [child] = useSelectedChild(useRouteParams<'SafetySheetEditor'>()?.childId);
  const sheet = useAppSelector(selectSafetySheets).find(({ id }) => id === child?.id);
  // An empty form must not replace a sheet that has not arrived yet.
  const isLoading = profilesStatus.isLoading || (isOnline && query.isLoading);
  // Once open, the form stays mounted through later refetches, which keeps what was typed.
  const isReady = useRetainedValue(isLoading ? undefined : true);
  if (isReady) return <SafetySheetForm child={child} sheet={sheet} />;
  return (
    <Screen title={t('edit')}>
      <Skeleton />
    </Screen>
  );
}
