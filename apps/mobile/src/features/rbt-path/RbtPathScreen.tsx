import { selectNextPathStep, type PathStep } from '@steadykin/domain/rbt-path';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playSelectionHaptic } from '../../platform/haptics';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { StaleNotice } from '../../ui/StaleNotice';
import { applyStepChange, stepProgressWrite, useListPathStepsQuery } from './endpoints';
import { PathStepCard } from './PathStepCard';

function Checklist({ steps }: { steps: PathStep[] }): ReactElement {
  const { t } = useTranslation('rbt-path');
  const dispatch = useAppDispatch();
  // A step that the user has not opened or closed is open only while it is the next one.
  const [isExpandedById, setIsExpandedById] = useState<Partial<Record<string, boolean>>>({});
  const next = selectNextPathStep(steps);
  const doneCount = next?.doneCount ?? steps.length;
  const progressText = t('progress', { doneCount, totalCount: steps.length });

  function toggleDone({ id, doneAt }: PathStep): void {
    playSelectionHaptic();
    dispatch(
      stepProgressWrite.enqueue({ stepId: id, doneAt: doneAt ? null : new Date().toISOString() })
    );
    setIsExpandedById({ ...isExpandedById, [id]: undefined });
  }

  if (steps.length === 0) return <EmptyState icon="map-marker-path" title={t('empty')} />;
  return (
    <>
      <Card tone={next ? undefined : 'correct'}>
        <AppText variant="heading">{progressText}</AppText>
        <ProgressBar
          fraction={doneCount / steps.length}
          label={progressText}
          color={next ? 'primary' : 'correct'}
        />
        <AppText variant="caption" color="muted">
          {t(next ? 'intro' : 'complete')}
        </AppText>
      </Card>
      <Column gap="sm">
        {steps.map((step, index) => {
          const isExpanded = isExpandedById[step.id] ?? step === next?.step;
          return (
            <PathStepCard
              key={step.id}
              step={step}
              number={index + 1}
              isExpanded={isExpanded}
              onToggleExpanded={() =>
                setIsExpandedById({ ...isExpandedById, [step.id]: !isExpanded })
              }
              onToggleDone={() => toggleDone(step)}
            />
          );
        })}
      </Column>
    </>
  );
}

export function RbtPathScreen(): ReactElement {
  const { t } = useTranslation('rbt-path');
  const query = useListPathStepsQuery();
  const unsentChanges = useAppSelector(stepProgressWrite.selectEntries).map(entry => entry.payload);
  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <StaleNotice query={query} />
      <QueryView query={query}>
        {steps => <Checklist steps={unsentChanges.reduce(applyStepChange, steps)} />}
      </QueryView>
      <Notice text={t('parentRule')} />
      <AppText variant="caption" color="muted">
        {t('rulesChange')}
      </AppText>
      <AppText variant="caption" color="muted">
        {t('independence')}
      </AppText>
    </Screen>
  );
}
