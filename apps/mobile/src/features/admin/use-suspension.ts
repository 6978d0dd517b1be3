import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../ui/confirm';
import { useSetAccountSuspendedMutation } from './endpoints';
import { useActionReport } from './use-action-report';

/** Returns a function that reinstates a suspended account, or suspends another after asking. */
export function useSuspensionToggle(): (account: {
  id: string;
  displayName: string;
  isSuspended: boolean;
}) => Promise<void> {
  const { t } = useTranslation('admin');
  const requestConfirmation = useConfirm();
  const reportAction = useActionReport();
  const [setSuspended] = useSetAccountSuspendedMutation();
  return async ({ id, displayName: name, isSuspended }) => {
    const isConfirmed =
      isSuspended ||
      (await requestConfirmation({
        title: t('accounts.suspendTitle', { name }),
        message: t('accounts.suspendText'),
        confirmLabel: t('accounts.suspend'),
        isDestructive: true,
      }));
    if (isConfirmed)
      await reportAction(setSuspended({ id, isSuspended: !isSuspended }), t('editor.saved'));
  };
}
