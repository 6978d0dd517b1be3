import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DocumentPrinter } from '../../platform/document-printer';
import { useServices } from '../../platform/services';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { useToast } from '../../ui/toast';

interface PrintActionsProps {
  createDocument(): string;
  isDisabled?: boolean;
  isSecondary?: boolean;
}

/** Prints an HTML document or shares it as a PDF. Neither needs a connection. */
export function PrintActions({
  createDocument,
  isDisabled,
  isSecondary,
}: PrintActionsProps): ReactElement {
  const { t } = useTranslation('child-profiles');
  const { printer } = useServices();
  const showToast = useToast();
  const [busyAction, setBusyAction] = useState<keyof DocumentPrinter>();

  async function runAction(action: keyof DocumentPrinter): Promise<void> {
    setBusyAction(action);
    try {
      await printer[action](createDocument());
    } catch {
      showToast(t('print.failed'));
    } finally {
      setBusyAction(undefined);
    }
  }

  return (
    <Row wraps>
      <Button
        variant="outlined"
        icon="printer-outline"
        label={t('print.print')}
        isDisabled={isDisabled}
        isBusy={busyAction === 'printHtml'}
        onPress={() => void runAction('printHtml')}
        style={styles.button}
      />
      <Button
        variant={isSecondary ? 'outlined' : 'filled'}
        icon="share-variant-outline"
        label={t('print.share')}
        isDisabled={isDisabled}
        isBusy={busyAction === 'shareHtmlAsPdf'}
        onPress={() => void runAction('shareHtmlAsPdf')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
