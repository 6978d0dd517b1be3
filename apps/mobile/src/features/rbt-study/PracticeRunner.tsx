import { countAnswered, type ExamAttempt } from '@steadykin/domain/rbt-study';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../sync/store-types';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { answerQuestion, mergeAnswers, submitAttempt } from './exam-session';
import { ButtonPair, QuestionScrollView } from './parts';
import { QuestionSource, useAskAboutQuestion } from './question-actions';
import { QuestionView } from './QuestionView';
import { examSessionChanged, type ExamSession } from './slices';

export function PracticeRunner({
  attempt,
  session,
}: {
  attempt: ExamAttempt;
  session: ExamSession;
}): ReactElement | null {
  const { t } = useTranslation(['rbt-study', 'common']);
  const dispatch = useAppDispatch();
  const askAboutQuestion = useAskAboutQuestion();
  const { questionIndex } = session;
  const question = attempt.questions[questionIndex];
  if (!question) return null;

  const answers = mergeAnswers(attempt, session);
  const answer = answers[questionIndex] ?? null;
  const totalCount = answers.length;
  const answeredCount = countAnswered(answers);
  const isLast = questionIndex === totalCount - 1;

  function advanceSet(): void {
    if (isLast) dispatch(submitAttempt(attempt.id));
    else dispatch(examSessionChanged({ attemptId: attempt.id, questionIndex: questionIndex + 1 }));
  }

  return (
    <Screen
      title={t('question.position', { number: questionIndex + 1, totalCount })}
      isScrollable={false}
      footer={
        <ButtonPair
          secondary={{
            label: t('question.ask'),
            isDisabled: answer === null,
            onPress: () => askAboutQuestion(question),
          }}
          primary={{
            label: t(isLast ? 'finish' : 'common:next'),
            isDisabled: answer === null,
            onPress: advanceSet,
          }}
        />
      }
    >
      <QuestionScrollView key={questionIndex}>
        <ProgressBar
          fraction={answeredCount / totalCount}
          label={t('answeredCount', { answeredCount, totalCount })}
        />
        <QuestionView
          question={question}
          answer={answer}
          onAnswer={
            answer === null
              ? optionIndex => dispatch(answerQuestion(attempt, questionIndex, optionIndex))
              : undefined
          }
        />
        <QuestionSource question={question} />
      </QuestionScrollView>
    </Screen>
  );
}
