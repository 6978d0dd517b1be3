import type { CreateFeedbackRequest } from '@steadykin/domain/help-center';
import { useRef } from 'react';
import { createId } from '../../platform/ids';
import { useSendFeedbackMutation } from './endpoints';

interface FeedbackSubmission {
  submitFeedback(request: CreateFeedbackRequest): Promise<void>;
  error: unknown;
  isSending: boolean;
  isSent: boolean;
}

/** A retry of the same content reuses its id, so the team gets it once. Edited content gets a new id. */
export function useFeedbackSubmission(): FeedbackSubmission {
  const [sendFeedback, { error, isLoading, isSuccess }] = useSendFeedbackMutation();
  const lastAttempt = useRef<{ id: string; content: string }>(undefined);
  return {
    error,
    isSending: isLoading,
    isSent: isSuccess,
    async submitFeedback(request) {
      const content = JSON.stringify(request);
      if (lastAttempt.current?.content !== content)
        lastAttempt.current = { id: createId(), content };
      await sendFeedback({ ...request, id: lastAttempt.current.id });
    },
  };
}
