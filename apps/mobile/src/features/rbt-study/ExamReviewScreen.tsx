import { useIsFocused } from '@react-navigation/native';
import type { ExamAttempt } from '@steadykin/domain/rbt-study';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../sync/store-types';
import { Button } from '../../ui/Button';
import { Tag } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useAndroidBack } from '../../ui/use-android-back';
import { useGetExamWithKeysQuery } from './endpoints';
import { scorePracticeLocally, selectExamSession, useHasUnsentAnswers } from './exam-session';
import { NumberGrid, type NumberCell } from './NumberGrid';
import { ButtonPair, LockedAttempt, QuestionScrollView } from './parts';
import { QuestionSource, useAskAboutQuestion } from './question-actions';
import { QuestionView } from './QuestionView';

interface ReviewedQuestionProps {
  attempt: ExamAttempt;
  /** The 1-based numbers of the questions that Previous and Next move through. */
  numbers: number[];
  number: number;
  /** Undefined returns to the grid. */
  onSelect(number: number | undefined): void;
}

function ReviewedQuestion({
  attempt,
  numbers,
  number,
  onSelect,
}: ReviewedQuestionProps): ReactElement | null {
  const { t } = useTranslation(['rbt-study', 'common']);
  const askAboutQuestion = useAskAboutQuestion();
  useAndroidBack(useIsFocused() ? () => onSelect(undefined) : undefined);
  const question = attempt.questions[number - 1];
  if (!question) return null;
  const answer = attempt.answers[number - 1] ?? null;
  const previousNumber = numbers[numbers.indexOf(number) - 1];
  const nextNumber = numbers[numbers.indexOf(number) + 1];
  return (
    <Screen
      title={t('question.position', { number, totalCount: attempt.answers.length })}
      onBack={() => onSelect(undefined)}
      isScrollable={false}
      footer={
        <ButtonPair
          secondary={{
            label: t('previous'),
            isDisabled: !previousNumber,
            onPress: () => onSelect(previousNumber),
          }}
          primary={{
            label: t(nextNumber ? 'common:next' : 'common:done'),
            onPress: () => onSelect(nextNumber),
          }}
        />
      }
    >
      <QuestionScrollView key={number}>
        {answer === null && (
          <Row>
            <Tag tone="pending" label={t('review.notAnswered')} />
          </Row>
        )}
        <QuestionView question={question} answer={answer} />
        <Button
          variant="tonal"
          icon="chat-outline"
          label={t('question.ask')}
          onPress={() => askAboutQuestion(question)}
        />
        <QuestionSource question={question} />
      </QuestionScrollView>
    </Screen>
  );
}

function ReviewGrid({ attempt }: { attempt: ExamAttempt }): ReactElement {
  const { t } = useTranslation(['rbt-study', 'common']);
  const [showsMissedOnly, setShowsMissedOnly] = useState(false);
  const [number, setNumber] = useState<number>();
  const cells = attempt.questions.flatMap(({ correctIndex }, index): NumberCell[] => {
    const position = { number: index + 1 };
    const answer = attempt.answers[index];
    if (answer === null)
      return [{ ...position, label: t('grid.unanswered', position), icon: 'minus' }];
    if (answer !== correctIndex)
      return [{ ...position, label: t('grid.wrong', position), tone: 'urgent', icon: 'close' }];
    return showsMissedOnly
      ? []
      : [{ ...position, label: t('grid.correct', position), tone: 'correct', icon: 'check' }];
  });

  if (number)
    return (
      <ReviewedQuestion
        attempt={attempt}
        numbers={cells.map(cell => cell.number)}
        number={number}
        onSelect={setNumber}
      />
    );
  return (
    <Screen title={t('review.title')}>
      <SegmentedControl
        options={[
          { value: false, label: t('common:all') },
          { value: true, label: t('review.missed') },
        ]}
        value={showsMissedOnly}
        onChange={setShowsMissedOnly}
      />
      {cells.length > 0 ? (
        <NumberGrid cells={cells} onSelect={setNumber} />
      ) : (
        <EmptyState icon="check-all" title={t('review.noneMissed')} />
      )}
    </Screen>
  );
}

export function ExamReviewScreen(): ReactElement {
  const { t } = useTranslation(['rbt-study', 'common']);
  const { replace } = useNavigator();
  const { id } = useRouteParams<'ExamReview'>();
  // Fetching the keys closes the attempt, so this device's answers must arrive first.
  const query = useGetExamWithKeysQuery(id, { skip: useHasUnsentAnswers(id) });
  const storedAttempt = useAppSelector(state => state.openAttempts[id]);
  const session = useAppSelector(state => selectExamSession(state, id));
  const isUnsentPractice = storedAttempt?.mode === 'practice' && session.isSubmitted;
  const attempt = isUnsentPractice
    ? scorePracticeLocally(storedAttempt, session)
    : query.currentData;

  if (attempt && attempt.state !== 'in_progress' && !attempt.isLocked)
    return <ReviewGrid attempt={attempt} />;
  return (
    <Screen title={t('review.title')}>
      <QueryView query={query}>
        {({ isLocked }) =>
          isLocked ? (
            <LockedAttempt />
          ) : (
            <EmptyState
              icon="timer-outline"
              title={t('review.notFinished')}
              action={{ label: t('common:continue'), onPress: () => replace('Exam', { id }) }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
