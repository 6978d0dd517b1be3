import type { Role } from '@steadykin/domain/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../sync/store-types';
import { EmptyState } from '../../ui/EmptyState';
import { SuggestionChips } from './SuggestionChips';

const STARTER_KEYS = {
  caregiver: ['meltdowns', 'sleep', 'speech'],
  specialist: ['rapport', 'aac', 'meltdowns'],
  rbt_applicant: ['exam', 'reinforcement', 'certification'],
  other: ['signs', 'meltdowns', 'speech'],
} as const satisfies Record<Role, string[]>;

export function StarterQuestions({
  isDisabled,
  onSelect,
}: {
  isDisabled: boolean;
  onSelect(question: string): void;
}): ReactElement {
  const { t } = useTranslation('chat');
  const role = useAppSelector(state => state.session.user?.role ?? 'other');
  return (
    <>
      <EmptyState icon="chat-processing-outline" title={t('start.title')} text={t('start.text')} />
      <SuggestionChips
        questions={STARTER_KEYS[role].map(key => t(`starters.${key}`))}
        isDisabled={isDisabled}
        isCentered
        onSelect={onSelect}
      />
    </>
  );
}
