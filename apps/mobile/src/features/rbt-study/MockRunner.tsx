import { countAnswered, type ExamAttempt } from '@steadykin/domain/rbt-study';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOnline } from '../../sync/connection';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { studyApi } from './endpoints';
import { answerQuestion, mergeAnswers, submitAttempt } from './exam-session';
import { ExamTimer } from './ExamTimer';
import { NumberGrid, type NumberCell } from './NumberGrid';
import { ButtonPair, QuestionScrollView } from './parts';
import { QuestionView } from './QuestionView';
import { examSessionChanged, type ExamSession } from './slices';

const EXPIRY_POLL_INTERVAL_MS = 2000;

/** The device never ends an attempt on its own clock: it waits for the server to expire it. */
function TimeUpState({
  attemptId,
  onContinue,
}: {
  attemptId: string;
  onContinue(): void;
}): ReactElement {
  const { t } = useTranslation('rbt-study');
  const isOnline = useAppSelector(selectIsOnline);
  studyApi.endpoints.getExam.useQuerySubscription(attemptId, {
    pollingInterval: isOnline ? EXPIRY_POLL_INTERVAL_MS : 0,
  });
  return (
    <>
      <EmptyState
        icon="timer-sand-complete"
        title={t('mock.timeUp')}
        text={t(isOnline ? 'result.scoring' : 'result.waiting')}
      />
      {!isOnline && (
        <Notice icon="clock-alert-outline" text={t('mock.clockChanged')}>
          <Button variant="outlined" label={t('mock.keepGoing')} onPress={onContinue} />
        </Notice>
      )}
    </>
  );
}

export function MockRunner({
  attempt,
  session,
}: {
  attempt: ExamAttempt;
  session: ExamSession;
}): ReactElement {
  const { t } = useTranslation(['rbt-study', 'common']);
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const isOnline = useAppSelector(selectIsOnline);
  const [isTimerAtZero, setIsTimerAtZero] = useState(false);
  // Offline, a phone clock set ahead cannot be told from a real expiry. The server decides later.
  const [isContinuingOffline, setIsContinuingOffline] = useState(false);
  const isTimeUp = isTimerAtZero && (isOnline || !isContinuingOffline);
  const [isGridOpen, setIsGridOpen] = useState(false);
  const { questionIndex, flags } = session;
  const answers = mergeAnswers(attempt, session);
  const question = attempt.questions[questionIndex];
  const totalCount = answers.length;
  const answeredCount = countAnswered(answers);
  const answeredText = t('answeredCount', { answeredCount, totalCount });
  const isFlagged = Boolean(flags[questionIndex]);

  function openQuestion(index: number): void {
    setIsGridOpen(false);
    dispatch(examSessionChanged({ attemptId: attempt.id, questionIndex: index }));
  }

  async function finishExam(): Promise<void> {
    setIsGridOpen(false);
    const isConfirmed = await requestConfirmation({
      title: t('mock.confirmTitle'),
      message: `${answeredText}\n${t('mock.confirmText')}`,
      confirmLabel: t('mock.submit'),
      cancelLabel: t('mock.keepGoing'),
    });
    if (isConfirmed) dispatch(submitAttempt(attempt.id));
  }

  function createCell(answer: number | null, index: number): NumberCell {
    const number = index + 1;
    const label = t(answer === null ? 'grid.unanswered' : 'grid.answered', { number });
    if (flags[index])
      return {
        number,
        label: `${label}, ${t('grid.flagged')}`,
        tone: answer === null ? 'pending' : 'primary',
        icon: 'flag',
      };
    return answer === null
      ? { number, label }
      : { number, label, tone: 'primary', icon: 'circle-medium' };
  }

  const footer = (
    <>
      <Row isSpaced>
        {attempt.endsAt && <ExamTimer endsAt={attempt.endsAt} onTimeUpChange={setIsTimerAtZero} />}
        {!isTimeUp && (
          <Row>
            <IconButton
              icon={isFlagged ? 'flag' : 'flag-outline'}
              variant={isFlagged ? 'tonal' : 'text'}
              label={t('mock.flag')}
              isSelected={isFlagged}
              onPress={() =>
                dispatch(
                  examSessionChanged({
                    attemptId: attempt.id,
                    flags: { [questionIndex]: !isFlagged },
                  })
                )
              }
            />
            <IconButton
              icon="view-grid-outline"
              label={t('mock.allQuestions')}
              onPress={() => setIsGridOpen(true)}
            />
          </Row>
        )}
      </Row>
      {!isTimeUp && (
        <ButtonPair
          secondary={{
            label: t('previous'),
            isDisabled: questionIndex === 0,
            onPress: () => openQuestion(questionIndex - 1),
          }}
          primary={
            questionIndex === totalCount - 1
              ? { label: t('finish'), onPress: () => setIsGridOpen(true) }
              : { label: t('common:next'), onPress: () => openQuestion(questionIndex + 1) }
          }
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('question.position', { number: questionIndex + 1, totalCount })}
      isScrollable={false}
      footer={footer}
    >
      <QuestionScrollView key={questionIndex}>
        <ProgressBar fraction={answeredCount / totalCount} label={answeredText} />
        {isTimeUp && (
          <TimeUpState attemptId={attempt.id} onContinue={() => setIsContinuingOffline(true)} />
        )}
        {!isTimeUp && question && (
          <QuestionView
            hidesTask
            question={question}
            answer={answers[questionIndex] ?? null}
            onAnswer={optionIndex => dispatch(answerQuestion(attempt, questionIndex, optionIndex))}
          />
        )}
      </QuestionScrollView>
      {isGridOpen && !isTimeUp && (
        <Sheet title={t('mock.allQuestions')} onClose={() => setIsGridOpen(false)}>
          <Row isSpaced wraps>
            <AppText color="muted">{answeredText}</AppText>
            <Button label={t('mock.finishExam')} onPress={finishExam} />
          </Row>
          <NumberGrid
            cells={answers.map(createCell)}
            onSelect={number => openQuestion(number - 1)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
