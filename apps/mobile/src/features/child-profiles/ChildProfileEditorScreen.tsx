import {
  CHILD_DETAIL_FIELDS,
  childDetailsSchema,
  MIN_BIRTH_YEAR,
  type ChildProfile,
} from '@steadykin/domain/child-profiles';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { createId } from '../../platform/ids';
import { useAppDispatch } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { EmptyState } from '../../ui/EmptyState';
import { FormTextField, useSchemaForm } from '../../ui/form';
import { RowGroup } from '../../ui/ListRow';
import { useRouteParams } from '../../ui/navigation';
import { SelectRow } from '../../ui/OptionSheet';
import { ErrorState, Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { FieldError } from '../../ui/TextField';
import { useCloseEditor } from '../../ui/use-close-editor';
import { useFormDraft } from '../../ui/use-form-draft';
import { useRetainedValue } from '../../ui/use-retained-value';
import { EMPTY_CHILD_DETAILS, getCurrentAgeMonths, mergeChildProfile } from './child-profile';
import { DetailField } from './DetailField';
import { childProfileWriter, useChildProfiles, useChildProfilesStatus } from './endpoints';

const formSchema = childDetailsSchema.refine(
  ({ birthMonth }) => !birthMonth || getCurrentAgeMonths(birthMonth) >= 0,
  { path: ['birthMonth'], params: { code: 'birth_month_in_future' } }
);

interface BirthMonthRowsProps {
  value: string | null;
  onChange(birthMonth: string | null): void;
}

function BirthMonthRows({ value, onChange }: BirthMonthRowsProps): ReactElement {
  const { t } = useTranslation('child-profiles');
  const locale = useLanguage();
  const [year, month = '01'] = value?.split('-') ?? [];
  const currentYear = new Date().getFullYear();
  const yearOptions = Array.from({ length: currentYear - MIN_BIRTH_YEAR + 1 }, (_, index) => {
    const optionYear = String(currentYear - index);
    return { value: optionYear, label: optionYear };
  });
  const monthOptions = Array.from({ length: 12 }, (_, index) => ({
    value: String(index + 1).padStart(2, '0'),
    label: DateTime.local(currentYear, index + 1, 15, { locale }).toLocaleString({ month: 'long' }),
  }));
  return (
    <RowGroup>
      <SelectRow
        title={t('birthYear')}
        options={[{ value: '', label: t('notSet') }, ...yearOptions]}
        value={year ?? ''}
        onChange={newYear => onChange(newYear ? `${newYear}-${month}` : null)}
      />
      {year ? (
        <SelectRow
          title={t('birthMonth')}
          options={monthOptions}
          value={month}
          onChange={newMonth => onChange(`${year}-${newMonth}`)}
        />
      ) : null}
    </RowGroup>
  );
}

function ChildProfileForm({ profile }: { profile: ChildProfile | undefined }): ReactElement {
  const { t } = useTranslation(['child-profiles', 'common']);
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const [id] = useState(() => profile?.id ?? createId());
  const form = useSchemaForm(formSchema, profile ?? EMPTY_CHILD_DETAILS);
  const { control, handleSubmit, formState } = form;
  const birthMonth = useController({ control, name: 'birthMonth' });
  const closeEditor = useCloseEditor(formState.isDirty);
  useFormDraft(`child-profile/${profile?.id ?? 'new'}`, form);

  const saveProfile = handleSubmit(input => {
    dispatch(childProfileWriter.saveRecord(mergeChildProfile(profile, { ...input, id })));
    closeEditor();
  });

  async function deleteProfile(record: ChildProfile): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title', { name: record.nickname }),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatch(childProfileWriter.deleteRecord(record));
    closeEditor();
  }

  return (
    <Screen
      title={t(profile ? 'editTitle' : 'add')}
      footer={<Button label={t('common:save')} onPress={() => void saveProfile()} />}
    >
      <AppText color="muted">{t('formIntro')}</AppText>
      <FormTextField
        control={control}
        name="nickname"
        label={t('nickname')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthMonthRows value={birthMonth.field.value ?? null} onChange={birthMonth.field.onChange} />
      {birthMonth.fieldState.error?.message ? (
        <FieldError text={birthMonth.fieldState.error.message} />
      ) : null}
      {CHILD_DETAIL_FIELDS.map(field => (
        <DetailField
          key={field}
          control={control}
          name={field}
          label={t(`fields.${field}.label`)}
          example={t(`fields.${field}.example`)}
        />
      ))}
      {profile && (
        <Button
          variant="urgentText"
          icon="trash-can-outline"
          label={t('delete.action')}
          onPress={() => void deleteProfile(profile)}
        />
      )}
    </Screen>
  );
}

export function ChildProfileEditorScreen(): ReactElement {
  const { t } = useTranslation(['child-profiles', 'common']);
  const id = useRouteParams<'ChildProfileEditor'>()?.id;
  const { isLoading, error, refetch } = useChildProfilesStatus();
  const profile = useRetainedValue(useChildProfiles().find(candidate => candidate.id === id));
  if (profile || !id) return <ChildProfileForm profile={profile} />;

  function renderMissingProfile(): ReactElement {
    if (isLoading) return <Skeleton />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return <EmptyState icon="account-question-outline" title={t('common:errors.not_found')} />;
  }
  return <Screen title={t('editTitle')}>{renderMissingProfile()}</Screen>;
}
