import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { DestinationRows } from './destinations';

export function ToolsScreen(): ReactElement {
  const { t } = useTranslation('home');
  return (
    <Screen title={t('destinations.Tools.title')}>
      <EmptyState icon="toolbox-outline" title={t('tools.title')} text={t('tools.text')} />
      <DestinationRows
        destinations={['Journal', 'VisualSchedules', 'SafetySheet', 'ChildProfiles']}
      />
    </Screen>
  );
}
