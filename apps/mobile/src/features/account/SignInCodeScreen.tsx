import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@steadykin/domain/account';
import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/error-text';
import { useLanguage } from '../../i18n/language';
import { normalizeDigits } from '../../i18n/typed-text';
import { startSession } from '../../sync/session-thunks';
import { useAppDispatch } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useRouteParams } from '../../ui/navigation';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { useToast } from '../../ui/toast';
import { SPACING, TYPOGRAPHY } from '../../ui/tokens';
import { useRequestSignInCodeMutation, useVerifySignInCodeMutation } from './endpoints';

const MAX_DEVICE_NAME_LENGTH = 80;

export function SignInCodeScreen(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const language = useLanguage();
  const { provider, address, challengeId: initialChallengeId } = useRouteParams<'SignInCode'>();
  const [challengeId, setChallengeId] = useState(initialChallengeId);
  const [code, setCode] = useState('');
  const [verifyCode, verification] = useVerifySignInCodeMutation();
  const [requestCode, resend] = useRequestSignInCodeMutation();

  async function submitCode(digits: string): Promise<void> {
    const deviceName = Constants.deviceName?.slice(0, MAX_DEVICE_NAME_LENGTH) || undefined;
    const { data } = await verifyCode({ challengeId, code: digits, deviceName });
    if (data) await dispatch(startSession(data));
  }

  function changeCode(text: string): void {
    const digits = normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) void submitCode(digits);
  }

  async function resendCode(): Promise<void> {
    const { data } = await requestCode({ provider, address, language });
    if (!data) return;
    setChallengeId(data.challengeId);
    setCode('');
    verification.reset();
    showToast(t('code.resent'));
  }

  return (
    <Screen title={t('code.title')}>
      <AppText variant="bodyLarge">
        {t('code.sentTo', { address, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      </AppText>
      <TextField
        label={t('code.label')}
        value={code}
        onChangeText={changeCode}
        errorText={verification.error && getErrorText(verification.error)}
        keyboardType="number-pad"
        autoComplete={provider === 'sms' ? 'sms-otp' : 'one-time-code'}
        textContentType="oneTimeCode"
        autoFocus
        style={{
          fontSize: TYPOGRAPHY.display.fontSize,
          letterSpacing: SPACING.sm,
          textAlign: 'center',
        }}
      />
      <Button
        label={t('code.signIn')}
        isBusy={verification.isLoading}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      <ErrorNotice error={resend.error} />
      <Button
        label={t('code.resend')}
        variant="text"
        isBusy={resend.isLoading}
        onPress={resendCode}
      />
    </Screen>
  );
}
