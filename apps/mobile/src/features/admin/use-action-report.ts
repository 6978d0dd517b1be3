import { useErrorText } from '../../i18n/error-text';
import { useToast } from '../../ui/toast';

type ReportAction = (
  request: PromiseLike<{ error?: unknown }>,
  successText?: string
) => Promise<boolean>;

/** Awaits a mutation, shows its outcome in a toast, and resolves to whether it succeeded. */
export function useActionReport(): ReportAction {
  const showToast = useToast();
  const getErrorText = useErrorText();
  return async (request, successText) => {
    const { error } = await request;
    const text = error ? getErrorText(error) : successText;
    if (text) showToast(text);
    return !error;
  };
}
