import { displayNameSchema, roleSchema, type User } from '@steadykin/domain/account';
import { useEffect, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { preferencesChanged } from '../../sync/preferences';
import { selectUser } from '../../sync/session';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { Button } from '../../ui/Button';
import { FormTextField, useSchemaForm } from '../../ui/form';
import { Section } from '../../ui/layout';
import { RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/toast';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { useFormDraft } from '../../ui/use-form-draft';
import { AreaField } from '../account/AreaField';
import { useUpdateUserMutation } from '../account/endpoints';
import { CountryRow, InterestsField, RoleField } from '../account/profile-fields';

const profileFormSchema = z.object({
  displayName: displayNameSchema,
  role: roleSchema,
  country: z.string().nullable(),
  area: z.object({ name: z.string(), lat: z.number(), lng: z.number() }).nullable(),
  interests: z.array(z.string()),
});
type ProfileValues = z.infer<typeof profileFormSchema>;

function ProfileForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['profile', 'account', 'common']);
  const dispatch = useAppDispatch();
  const { goBack } = useNavigator();
  const showToast = useToast();
  const [updateUser, { error, isLoading, isSuccess }] = useUpdateUserMutation();
  const { displayName, role, country, interests, areaName, lat, lng } = user;
  const form = useSchemaForm(profileFormSchema, {
    displayName,
    role,
    country,
    interests,
    area:
      lat === null || lng === null
        ? null
        : { name: areaName ?? t('account:area.deviceArea'), lat, lng },
  });
  const { control, handleSubmit, formState } = form;
  const selectedCountry = useWatch({ control, name: 'country' });
  useFormDraft('profile', form, { isSubmitted: isSuccess });
  useDiscardGuard(formState.isDirty && !isSuccess);

  // An effect, so that the discard guard is lifted before the screen closes.
  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess, goBack]);

  async function saveProfile({ area, ...fields }: ProfileValues): Promise<void> {
    const { data } = await updateUser({
      ...fields,
      areaName: area?.name ?? null,
      lat: area?.lat ?? null,
      lng: area?.lng ?? null,
    });
    if (!data) return;
    if (data.country && data.country !== country)
      dispatch(preferencesChanged({ country: data.country }));
    showToast(t('edit.saved'));
  }

  return (
    <Screen
      title={t('edit.title')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('common:save')} isBusy={isLoading} onPress={handleSubmit(saveProfile)} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('account:displayName')}
        hint={t('account:displayNameHint')}
        autoComplete="given-name"
        maxLength={40}
      />
      <Section title={t('edit.role')}>
        <Controller
          control={control}
          name="role"
          render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
        />
      </Section>
      <Section title={t('edit.area')}>
        <RowGroup>
          <Controller
            control={control}
            name="country"
            render={({ field }) => <CountryRow value={field.value} onChange={field.onChange} />}
          />
        </RowGroup>
        <Controller
          control={control}
          name="area"
          render={({ field }) => (
            <AreaField value={field.value} country={selectedCountry} onChange={field.onChange} />
          )}
        />
      </Section>
      <Section title={t('edit.interests')}>
        <Controller
          control={control}
          name="interests"
          render={({ field }) => <InterestsField value={field.value} onChange={field.onChange} />}
        />
      </Section>
    </Screen>
  );
}

export function ProfileEditorScreen(): ReactElement | null {
  const user = useAppSelector(selectUser);
  return user && <ProfileForm user={user} />;
}
