import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation>(async () => false);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [pending, setPending] = useState<Confirmation & { resolve(isConfirmed: boolean): void }>();
  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation => new Promise(resolve => setPending({ ...confirmation, resolve })),
    []
  );

  function settleConfirmation(isConfirmed: boolean): void {
    setPending(undefined);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {pending && (
        <Sheet title={pending.title} onClose={() => settleConfirmation(false)}>
          {pending.message ? <AppText>{pending.message}</AppText> : null}
          <Button
            label={pending.confirmLabel}
            variant={pending.isDestructive ? 'urgent' : 'filled'}
            onPress={() => settleConfirmation(true)}
          />
          <Button
            label={pending.cancelLabel ?? t('cancel')}
            variant="outlined"
            onPress={() => settleConfirmation(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}

export function useConfirm(): RequestConfirmation {
  return useContext(ConfirmContext);
}
