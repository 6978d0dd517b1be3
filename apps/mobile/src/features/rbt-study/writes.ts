import type {
  ExamAttempt,
  ExamSummary,
  FlashcardReview,
  FlashcardState,
  ReviewResult,
} from '@steadykin/domain/rbt-study';
import { applyCacheUpdate } from '../../sync/apply-cache-update';
import { defineOutboxWrite, ignoreNotFound } from '../../sync/outbox';
import type { AppStore } from '../../sync/store-types';
import { studyApi } from './endpoints';
import { measureAgeMs, type ForegroundTimestamp } from './server-clock';
import { attemptReceived, type LocalAnswer } from './slices';

export const answerWrite = defineOutboxWrite<
  LocalAnswer & { attemptId: string; questionIndex: number; timestamp: ForegroundTimestamp },
  ExamSummary
>({
  kind: 'exam_answer',
  send: ({ attemptId, questionIndex, timestamp, ...answer }, sendRequest) =>
    sendRequest({
      method: 'put',
      url: `/exams/${attemptId}/answers/${questionIndex}`,
      data: { ...answer, ageMs: measureAgeMs(timestamp) },
    }),
  onSent(_answer, attempt, { dispatch }) {
    if (attempt.state !== 'in_progress')
      dispatch(studyApi.util.invalidateTags(['Exam', 'StudyProgress']));
  },
});

export const submitWrite = defineOutboxWrite<{ attemptId: string }, ExamAttempt>({
  kind: 'exam_submit',
  send: ({ attemptId }, sendRequest) =>
    sendRequest({ method: 'post', url: `/exams/${attemptId}/submit`, params: { keys: 'omit' } }),
  onSent({ attemptId }, attempt, { dispatch }) {
    // A practice set includes its keys, so a review that was opened offline continues from it.
    const endpointNames =
      attempt.mode === 'practice'
        ? (['getExam', 'getExamWithKeys'] as const)
        : (['getExam'] as const);
    dispatch(
      studyApi.util.upsertQueryEntries(
        endpointNames.map(endpointName => ({ endpointName, arg: attemptId, value: attempt }))
      )
    );
    dispatch(attemptReceived(attempt));
    dispatch(studyApi.util.invalidateTags(['Exam', 'StudyProgress']));
  },
});

/** A review, or the undoing of one. Both share a kind so that screens can overlay them in order. */
export interface ReviewChange {
  review: FlashcardReview;
  previousState: FlashcardState | null;
  isUndo?: boolean;
}

function storeCardState(cardId: string, { state }: ReviewResult, store: AppStore): void {
  const patchStates = studyApi.util.updateQueryData('getFlashcardStates', undefined, states => {
    if (state) states[cardId] = state;
    else delete states[cardId];
  });
  applyCacheUpdate(store, ['getFlashcardStates'], () => store.dispatch(patchStates));
}

export const reviewWrite = defineOutboxWrite<ReviewChange, ReviewResult | undefined>({
  kind: 'flashcard_review',
  send({ review: { cardId, ...data }, isUndo }, sendRequest) {
    const url = `/flashcards/${cardId}/reviews`;
    return sendRequest<ReviewResult>(
      isUndo ? { method: 'delete', url: `${url}/${data.id}` } : { method: 'post', url, data }
    ).catch(ignoreNotFound);
  },
  onSent: ({ review }, result, store) =>
    storeCardState(review.cardId, result ?? { state: null }, store),
});
