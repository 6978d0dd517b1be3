import { signInCodeRequestSchema, type SignInCodeRequest } from '@steadykin/domain/account';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../platform/services';
import { useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { FormTextField, useSchemaForm } from '../../ui/form';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { RowGroup } from '../../ui/ListRow';
import { Logo } from '../../ui/Logo';
import { useNavigator } from '../../ui/navigation';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/tokens';
import { useListAuthProvidersQuery, useRequestSignInCodeMutation } from './endpoints';
import { LanguageRow } from './LanguageRow';

const BENEFITS = [
  { icon: 'chat-processing-outline', key: 'answers' },
  { icon: 'phone-outline', key: 'call' },
  { icon: 'school-outline', key: 'study' },
] as const;

const ADDRESS_INPUTS = {
  email: { keyboardType: 'email-address', autoComplete: 'email' },
  sms: { keyboardType: 'phone-pad', autoComplete: 'tel' },
} as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { navigate } = useNavigator();
  const { WelcomeFooter } = useServices();
  const language = useLanguage();
  const hasExpiredSession = useAppSelector(state => state.session.user !== null);
  const providers = useListAuthProvidersQuery().data?.items ?? [];
  const [requestCode, { error, isLoading }] = useRequestSignInCodeMutation();
  const { control, handleSubmit, reset } = useSchemaForm(signInCodeRequestSchema, {
    provider: 'email',
    address: '',
  });
  const provider = useWatch({ control, name: 'provider' });

  async function submitAddress(request: SignInCodeRequest): Promise<void> {
    const { data } = await requestCode({ ...request, language });
    if (data)
      navigate('SignInCode', {
        provider: request.provider,
        address: request.address,
        challengeId: data.challengeId,
      });
  }

  return (
    <Screen title="Steadykin" onBack={null}>
      <Column align="center" style={{ paddingVertical: SPACING.sm }}>
        <Logo size={80} />
        <AppText variant="display" isCentered>
          {t('welcome.headline')}
        </AppText>
      </Column>
      <Column gap="sm" style={{ marginBottom: SPACING.sm }}>
        {BENEFITS.map(({ icon, key }) => (
          <Row key={key} gap="md">
            <Icon name={icon} color="primary" />
            <AppText color="muted">{t(`welcome.benefits.${key}`)}</AppText>
          </Row>
        ))}
      </Column>
      {hasExpiredSession && <Notice tone="pending" text={t('welcome.sessionExpired')} />}
      {providers.length > 1 && (
        <SegmentedControl
          options={providers.map(value => ({ value, label: t(`providers.${value}.name`) }))}
          value={provider}
          onChange={value => reset({ provider: value, address: '' })}
        />
      )}
      <FormTextField
        control={control}
        name="address"
        label={t(`providers.${provider}.label`)}
        hint={t(`providers.${provider}.hint`)}
        {...ADDRESS_INPUTS[provider]}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void handleSubmit(submitAddress)()}
      />
      <ErrorNotice error={error} />
      <Button
        label={t('welcome.sendCode')}
        isBusy={isLoading}
        onPress={handleSubmit(submitAddress)}
      />
      <RowGroup>
        <LanguageRow />
      </RowGroup>
      {WelcomeFooter && <WelcomeFooter />}
    </Screen>
  );
}
