import type { QuestionnaireResult } from '@steadykin/domain/questionnaire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import type { DocumentPrinter } from '../../platform/document-printer';
import { useServices } from '../../platform/services';
import { Button } from '../../ui/Button';
import { ActionSheet } from '../../ui/OptionSheet';
import { useToast } from '../../ui/toast';
import { createSummaryDocument } from './summary-document';

export function SummaryButton({ result }: { result: QuestionnaireResult }): ReactElement {
  const { t } = useTranslation('questionnaire');
  const { printer } = useServices();
  const { formatDate } = useFormatters();
  const language = useLanguage();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);

  function exportSummary(method: keyof DocumentPrinter): void {
    const document = createSummaryDocument(result, {
      t,
      language,
      formattedDate: formatDate(result.createdAt),
    });
    printer[method](document).catch(() => showToast(t('summary.failed')));
  }

  return (
    <>
      <Button
        label={t('summary.title')}
        icon="file-document-outline"
        variant="outlined"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('summary.title')}
          actions={[
            {
              label: t('summary.share'),
              icon: 'share-variant-outline',
              onPress: () => exportSummary('shareHtmlAsPdf'),
            },
            {
              label: t('summary.print'),
              icon: 'printer-outline',
              onPress: () => exportSummary('printHtml'),
            },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
