import { useIsFocused } from '@react-navigation/native';
import { displayNameSchema } from '@steadykin/domain/account';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeviceTimeZone } from '../../platform/device-locale';
import { useServices } from '../../platform/services';
import { preferencesChanged } from '../../sync/preferences';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { ChoiceRow, RowGroup } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { FieldError, TextField } from '../../ui/TextField';
import { useAndroidBack } from '../../ui/use-android-back';
import { AreaField } from './AreaField';
import { useUpdateUserMutation } from './endpoints';
import { LanguageRow } from './LanguageRow';
import { LegalLinks } from './LegalLinks';
import { onboardingChanged, type OnboardingDraft } from './onboarding-slice';
import { CountryRow, InterestsField, RoleField } from './profile-fields';
import { useSignOut } from './use-sign-out';

const STEPS = ['identity', 'area', 'preferences'] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const { notifier } = useServices();
  const draft = useAppSelector(state => state.onboarding);
  const { language, country } = useAppSelector(state => state.preferences);
  const [hasAcceptedTerms, setHasAcceptedTerms] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const [updateUser, { error, isLoading }] = useUpdateUserMutation();

  const { stepIndex, role, displayName, area, interests, wantsNotifications } = draft;
  const step = STEPS[stepIndex] ?? 'identity';
  const isNameValid = displayNameSchema.safeParse(displayName).success;
  const isStepValid = {
    identity: isNameValid && role !== null,
    area: true,
    preferences: hasAcceptedTerms,
  }[step];
  const stepLabel = t('onboarding.step', { current: stepIndex + 1, total: STEPS.length });
  const changeDraft = (change: Partial<OnboardingDraft>): void =>
    void dispatch(onboardingChanged(change));

  const showPreviousStep =
    stepIndex > 0 ? () => changeDraft({ stepIndex: stepIndex - 1 }) : undefined;
  useAndroidBack(useIsFocused() ? showPreviousStep : undefined);

  async function submitStep(): Promise<void> {
    setShowsErrors(!isStepValid);
    if (!isStepValid) return;
    if (step !== 'preferences') return changeDraft({ stepIndex: stepIndex + 1 });
    if (wantsNotifications) await notifier.requestPermission();
    await updateUser({
      role: role ?? 'other',
      displayName,
      language,
      country,
      interests,
      timeZone: getDeviceTimeZone(),
      lat: area?.lat ?? null,
      lng: area?.lng ?? null,
      areaName: area?.name ?? null,
      acceptedTerms: true,
    });
  }

  return (
    <Screen
      key={step}
      title={stepLabel}
      onBack={showPreviousStep ?? signOut}
      footer={
        <Button
          label={step === 'preferences' ? t('onboarding.finish') : t('common:continue')}
          isBusy={isLoading}
          onPress={submitStep}
        />
      }
    >
      <ProgressBar fraction={(stepIndex + 1) / STEPS.length} label={stepLabel} />
      <AppText variant="display">{t(`onboarding.${step}.title`)}</AppText>
      <AppText color="muted">{t(`onboarding.${step}.text`)}</AppText>
      {step === 'identity' && (
        <>
          <TextField
            label={t('displayName')}
            hint={t('displayNameHint')}
            errorText={showsErrors && !isNameValid ? t('onboarding.nameRequired') : undefined}
            value={displayName}
            onChangeText={text => changeDraft({ displayName: text })}
            autoComplete="given-name"
            maxLength={40}
          />
          {showsErrors && !role && <FieldError text={t('onboarding.roleRequired')} />}
          <RoleField value={role} onChange={value => changeDraft({ role: value })} />
        </>
      )}
      {step === 'area' && (
        <>
          <RowGroup>
            <LanguageRow />
            <CountryRow
              value={country}
              onChange={value => dispatch(preferencesChanged({ country: value }))}
            />
          </RowGroup>
          <AreaField
            value={area}
            country={country}
            onChange={value => changeDraft({ area: value })}
          />
        </>
      )}
      {step === 'preferences' && (
        <>
          <InterestsField value={interests} onChange={value => changeDraft({ interests: value })} />
          <RowGroup>
            <ChoiceRow
              role="switch"
              title={t('onboarding.notifications')}
              description={t('onboarding.notificationsText')}
              isChecked={wantsNotifications}
              onChange={value => changeDraft({ wantsNotifications: value })}
            />
            <ChoiceRow
              role="checkbox"
              title={t('onboarding.acceptTerms')}
              isChecked={hasAcceptedTerms}
              onChange={setHasAcceptedTerms}
            />
          </RowGroup>
          {showsErrors && !hasAcceptedTerms && <FieldError text={t('onboarding.termsRequired')} />}
          <Row wraps>
            <LegalLinks />
          </Row>
          <ErrorNotice error={error} />
        </>
      )}
    </Screen>
  );
}
