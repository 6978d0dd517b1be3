import { QueryStatus } from '@reduxjs/toolkit/query';
import type {
  ExamAttempt,
  ExamSummary,
  FlashcardReview,
  FlashcardState,
  ReviewResult,
} from '@steadykin/domain/rbt-study';
import { ignoreNotFound } from '../../sync/ignore-not-found';
import { defineOutboxWrite } from '../../sync/outbox';
import type { AppState, AppStore } from '../../sync/store-types';
import { studyApi } from './endpoints';
import { attemptReceived, type LocalAnswer } from './slices';

export const answerWrite = defineOutboxWrite<
  LocalAnswer & { attemptId: string; questionIndex: number },
  ExamSummary
>({
  kind: 'exam_answer',
  send: ({ attemptId, questionIndex, ...data }, sendRequest) =>
    sendRequest({ method: 'put', url: `/exams/${attemptId}/answers/${questionIndex}`, data }),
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
    dispatch(
      studyApi.util.upsertQueryEntries([
        { endpointName: 'getExam', arg: attemptId, value: attempt },
      ])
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

function selectIsFetchingStates({ api }: AppState): boolean {
  return Object.values(api.queries).some(
    query => query?.endpointName === 'getFlashcardStates' && query.status === QueryStatus.pending
  );
}

function storeCardState(cardId: string, { state }: ReviewResult, store: AppStore): void {
  const patchStates = studyApi.util.updateQueryData('getFlashcardStates', undefined, states => {
    if (state) states[cardId] = state;
    else delete states[cardId];
  });
  store.dispatch(patchStates);
  if (!selectIsFetchingStates(store.getState())) return;
  // A fetch that began before this write can restore the older state, so patch again after it.
  const unsubscribe = store.subscribe(() => {
    if (selectIsFetchingStates(store.getState())) return;
    unsubscribe();
    store.dispatch(patchStates);
  });
}

export const reviewWrite = defineOutboxWrite<ReviewChange, ReviewResult | undefined>({
  kind: 'flashcard_review',
  send({ review: { cardId, ...data }, isUndo }, sendRequest) {
    const url = `/flashcards/${cardId}/reviews`;
    return ignoreNotFound(
      sendRequest<ReviewResult>(
        isUndo ? { method: 'delete', url: `${url}/${data.id}` } : { method: 'post', url, data }
      )
    );
  },
  onSent: ({ review }, result, store) =>
    storeCardState(review.cardId, result ?? { state: null }, store),
});
