import type { ExamQuestion } from '@steadykin/domain/rbt-study';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { ReportSheet } from '../moderation/ReportSheet';
import { getOptionLetter } from './QuestionView';

/** Returns a function that opens a new chat with the question as its draft. */
export function useAskAboutQuestion(): (question: ExamQuestion) => void {
  const { t } = useTranslation('rbt-study');
  const { navigate } = useNavigator();
  return ({ stem, graph, options }) => {
    const lines = [
      t('question.askDraft'),
      stem,
      graph && `${graph.yLabel} (${graph.xLabel}): ${graph.values.join(', ')}`,
      ...options.map((option, index) => `${getOptionLetter(index)}. ${option}`),
    ];
    navigate('Conversation', { draft: lines.filter(Boolean).join('\n') });
  };
}

/** States who wrote the question and lets the user report it. */
export function QuestionSource({ question }: { question: ExamQuestion }): ReactElement {
  const { t } = useTranslation(['rbt-study', 'common']);
  const { formatDate } = useFormatters();
  const [isReporting, setIsReporting] = useState(false);
  const { review } = question;
  return (
    <Column gap="none" align="flex-start">
      <Button
        variant="text"
        icon="flag-outline"
        label={t('question.report')}
        onPress={() => setIsReporting(true)}
      />
      <AppText variant="caption" color="muted">
        {review
          ? t('common:reviewedBy', {
              name: review.reviewerName,
              date: formatDate(review.reviewedOn),
            })
          : t('common:modelWritten')}
      </AppText>
      {isReporting && (
        <ReportSheet
          targetType="question"
          targetId={question.id}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Column>
  );
}
