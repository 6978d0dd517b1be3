import type { Page } from '@steadykin/domain';
import type { PathStep } from '@steadykin/domain/rbt-path';
import { api } from '../../sync/api';
import { applyCacheUpdate } from '../../sync/apply-cache-update';
import { defineOutboxWrite, ignoreNotFound } from '../../sync/outbox';

const pathApi = api.enhanceEndpoints({ addTagTypes: ['PathSteps'] }).injectEndpoints({
  endpoints: build => ({
    listPathSteps: build.query<PathStep[], void>({
      query: () => ({ url: '/path-steps' }),
      transformResponse: (page: Page<PathStep>) => page.items,
      providesTags: ['PathSteps', 'Offline'],
    }),
  }),
});

export const { useListPathStepsQuery } = pathApi;

export interface StepChange {
  stepId: string;
  doneAt: string | null;
}

export function applyStepChange(steps: PathStep[], { stepId, doneAt }: StepChange): PathStep[] {
  return steps.map(step => (step.id === stepId ? { ...step, doneAt } : step));
}

export const stepProgressWrite = defineOutboxWrite<StepChange, unknown>({
  kind: 'path_step_progress',
  send: ({ stepId, doneAt }, sendRequest) =>
    sendRequest({
      method: 'put',
      url: `/path-steps/${stepId}/progress`,
      data: { isDone: doneAt !== null },
    }).catch(ignoreNotFound),
  onSent(change, _result, store) {
    const patchSteps = pathApi.util.updateQueryData('listPathSteps', undefined, steps =>
      applyStepChange(steps, change)
    );
    applyCacheUpdate(store, ['listPathSteps'], () => store.dispatch(patchSteps));
    store.dispatch(pathApi.util.invalidateTags(['PathSteps', 'Home']));
  },
});
