import {
  scoreExamAttempt,
  type ExamAttempt,
  type StartExamRequest,
  type StudyProgress,
} from '@steadykin/domain/rbt-study';
import { useRef } from 'react';
import { useErrorText } from '../../i18n/error-text';
import { createId } from '../../platform/ids';
import { useAppSelector, type AppState, type AppThunk } from '../../sync/store-types';
import { useNavigator } from '../../ui/navigation';
import { useToast } from '../../ui/toast';
import { useStartExamMutation } from './endpoints';
import { createForegroundTimestamp, getServerMs, setServerClock } from './server-clock';
import { EMPTY_SESSION, examSessionChanged, type ExamSession } from './slices';
import { answerWrite, submitWrite } from './writes';

export function selectExamSession(state: AppState, attemptId: string): ExamSession {
  return state.examSessions[attemptId] ?? EMPTY_SESSION;
}

/** Follows the server's rule: the first practice answer stands, and the latest mock answer wins. */
export function mergeAnswers(attempt: ExamAttempt, session: ExamSession): (number | null)[] {
  return attempt.answers.map((storedAnswer, index) => {
    const localAnswer = session.answers[index];
    const storedTime = attempt.answerTimes[index];
    const isLocalCurrent =
      localAnswer &&
      (!storedTime || (attempt.mode === 'mock' && localAnswer.answeredAt >= storedTime));
    return isLocalCurrent ? localAnswer.optionIndex : storedAnswer;
  });
}

/** A practice set carries its keys, so its result needs no connection. */
export function scorePracticeLocally(attempt: ExamAttempt, session: ExamSession): ExamAttempt {
  const answers = mergeAnswers(attempt, session);
  return {
    ...attempt,
    answers,
    state: 'submitted',
    ...scoreExamAttempt(attempt.questions, answers),
  };
}

export function answerQuestion(
  attempt: ExamAttempt,
  questionIndex: number,
  optionIndex: number
): AppThunk {
  return (dispatch, getState) => {
    const session = selectExamSession(getState(), attempt.id);
    const currentAnswer = mergeAnswers(attempt, session)[questionIndex];
    if (currentAnswer === optionIndex || (attempt.mode === 'practice' && currentAnswer !== null))
      return;
    const serverMs = getServerMs(getState().serverClock);
    // A clock correction must not order a changed answer before the one it replaces.
    const previousTimes = [
      session.answers[questionIndex]?.answeredAt,
      attempt.answerTimes[questionIndex],
    ];
    const answeredAt = new Date(
      Math.max(serverMs, ...previousTimes.map(time => (time ? Date.parse(time) + 1 : 0)))
    ).toISOString();
    dispatch(
      answerWrite.enqueue({
        attemptId: attempt.id,
        questionIndex,
        optionIndex,
        answeredAt,
        timestamp: createForegroundTimestamp(),
      })
    );
    dispatch(
      examSessionChanged({
        attemptId: attempt.id,
        answers: { [questionIndex]: { optionIndex, answeredAt } },
      })
    );
    dispatch(setServerClock(serverMs));
  };
}

export function submitAttempt(attemptId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectExamSession(getState(), attemptId).isSubmitted) return;
    dispatch(submitWrite.enqueue({ attemptId }));
    dispatch(examSessionChanged({ attemptId, isSubmitted: true }));
  };
}

/** The attempts stored on this device that the user has not finished, newest first. */
export function useOpenAttempts(): { attempt: ExamAttempt; answers: (number | null)[] }[] {
  const attempts = useAppSelector(state => state.openAttempts);
  const sessions = useAppSelector(state => state.examSessions);
  return Object.values(attempts)
    .filter(attempt => !sessions[attempt.id]?.isSubmitted)
    .sort((left, right) => right.startedAt.localeCompare(left.startedAt))
    .map(attempt => ({
      attempt,
      answers: mergeAnswers(attempt, sessions[attempt.id] ?? EMPTY_SESSION),
    }));
}

/** The running mock, whether this device or only the server knows of it. */
export function useOpenMockId(progress: StudyProgress | undefined): string | undefined {
  const storedMock = useOpenAttempts().find(({ attempt }) => attempt.mode === 'mock');
  return storedMock?.attempt.id ?? progress?.openMockId ?? undefined;
}

export function useHasUnsentAnswers(attemptId: string): boolean {
  return useAppSelector(state =>
    answerWrite
      .selectEntries(state)
      .some(entry => entry.payload.attemptId === attemptId && !entry.rejection)
  );
}

interface AttemptStarter {
  /** Opens the new attempt, unless `onStarted` is given. A failure shows as a toast. */
  startAttempt(request: StartExamRequest, onStarted?: (attempt: ExamAttempt) => void): void;
  isStarting: boolean;
}

export function useStartAttempt(): AttemptStarter {
  const { navigate } = useNavigator();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const [startExam, { isLoading }] = useStartExamMutation();
  const isInFlight = useRef(false);
  return {
    isStarting: isLoading,
    async startAttempt(request, onStarted = ({ id }) => navigate('Exam', { id })) {
      if (isInFlight.current) return;
      isInFlight.current = true;
      const { data, error } = await startExam({ ...request, id: createId() });
      isInFlight.current = false;
      if (data) onStarted(data);
      else showToast(getErrorText(error));
    },
  };
}
