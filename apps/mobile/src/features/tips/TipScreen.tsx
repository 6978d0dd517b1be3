import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Illustration } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { tipsApi, useGetTipQuery } from './endpoints';
import { TipTextCard } from './TipCard';

/** The subject of a tip notification. */
export function TipScreen(): ReactElement {
  const { t } = useTranslation('tips');
  const { navigate } = useNavigator();
  const { id } = useRouteParams<'Tip'>();
  const query = useGetTipQuery(id);
  // An alert that the device scheduled can be opened offline.
  const { data: cachedWeek } = tipsApi.endpoints.listDailyTips.useQueryState();
  const currentData = query.currentData ?? cachedWeek?.items.find(tip => tip.id === id);
  return (
    <Screen
      title={t('title')}
      footer={<Button variant="tonal" label={t('goHome')} onPress={() => navigate('Home')} />}
    >
      <QueryView query={{ ...query, currentData }}>
        {tip => (
          <>
            <Column align="center">
              <Illustration icon="white-balance-sunny" />
            </Column>
            <TipTextCard title={t('somethingToTry')} text={tip.text} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
