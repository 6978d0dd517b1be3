import type { Role } from '@steadykin/domain/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectUser } from '../../sync/session';
import { useAppSelector } from '../../sync/store-types';
import { Button } from '../../ui/Button';
import { Column, Row, Section, useColumnCount } from '../../ui/layout';
import { RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { StaleNotice } from '../../ui/StaleNotice';
import { NewsRow } from '../news/NewsRow';
import { TipCard } from '../tips/TipCard';
import { LanguagePackOffer } from '../voice-call/LanguagePackOffer';
import { ContinueCardView } from './ContinueCardView';
import { DestinationRows, DestinationTile, type Destination } from './destinations';
import { useGetHomeQuery } from './endpoints';
import { HeroCard } from './HeroCard';

const MIN_COLUMN_WIDTH = 96;
const MAX_COLUMN_COUNT = 3;

const SHORTCUTS: Record<Role, Destination[]> = {
  caregiver: ['Questionnaire', 'Tools', 'Programmes', 'Guides', 'Videos', 'Store'],
  other: ['Questionnaire', 'Guides', 'Videos', 'Tools', 'Programmes', 'Store'],
  specialist: ['Guides', 'Videos', 'Tools', 'Questionnaire', 'VoiceCall', 'Store'],
  rbt_applicant: ['Flashcards', 'Practice', 'MockExam', 'RbtPath', 'Tools', 'Store'],
};

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { navigate } = useNavigator();
  const columnCount = Math.min(useColumnCount(MIN_COLUMN_WIDTH), MAX_COLUMN_COUNT);
  const user = useAppSelector(selectUser);
  const query = useGetHomeQuery();
  const role = user?.role ?? 'other';
  const news = query.data?.news ?? [];
  const shortcutRows = Array.from(
    { length: Math.ceil(SHORTCUTS[role].length / columnCount) },
    (_, rowIndex) => SHORTCUTS[role].slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
  );

  return (
    <Screen title={t('greeting', { name: user?.displayName })} onRefresh={query.refetch}>
      <HeroCard role={role} />
      <LanguagePackOffer />
      <StaleNotice query={query} />
      <QueryView query={query} isInline>
        {({ tip, upcomingTips, continueCard }) => (
          <>
            <TipCard tips={tip ? [tip, ...upcomingTips] : upcomingTips} />
            {continueCard && <ContinueCardView card={continueCard} />}
          </>
        )}
      </QueryView>
      <Column gap="sm">
        {shortcutRows.map((destinations, rowIndex) => (
          <Row key={rowIndex} align="stretch">
            {destinations.map(name => (
              <DestinationTile key={name} destination={name} />
            ))}
          </Row>
        ))}
      </Column>
      {news.length > 0 && (
        <Section
          title={t('latestNews')}
          action={
            <Button variant="text" label={t('common:seeAll')} onPress={() => navigate('News')} />
          }
        >
          <RowGroup>
            {news.map(item => (
              <NewsRow key={item.id} item={item} />
            ))}
          </RowGroup>
        </Section>
      )}
      {user?.isStaff && <DestinationRows destinations={['Admin']} />}
    </Screen>
  );
}
