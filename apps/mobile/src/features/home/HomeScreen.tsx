import type { Role } from '@steadykin/domain/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { selectUser } from '../../sync/session';
import { useAppSelector } from '../../sync/store-types';
import { Button } from '../../ui/Button';
import { Row, Section } from '../../ui/layout';
import { RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { NewsRow } from '../news/NewsRow';
import { TipCard } from '../tips/TipCard';
import { LanguagePackOffer } from '../voice-call/LanguagePackOffer';
import { ContinueCardView } from './ContinueCardView';
import { DestinationRows, DestinationTile, type Destination } from './destinations';
import { useGetHomeQuery } from './endpoints';
import { HeroCard } from './HeroCard';

const MIN_TILE_WIDTH = 88;

const SHORTCUTS: Record<Role, Destination[]> = {
  caregiver: ['Questionnaire', 'Tools', 'Programmes', 'Guides', 'Videos', 'Store'],
  other: ['Questionnaire', 'Guides', 'Videos', 'Tools', 'Programmes', 'Store'],
  specialist: ['Guides', 'Videos', 'Tools', 'Questionnaire', 'VoiceCall', 'Store'],
  rbt_applicant: ['Flashcards', 'RbtPath', 'Guides', 'VoiceCall', 'Tools', 'Store'],
};

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { navigate } = useNavigator();
  const { fontScale } = useWindowDimensions();
  const user = useAppSelector(selectUser);
  const query = useGetHomeQuery();
  const role = user?.role ?? 'other';
  const news = query.data?.news ?? [];
  const shortcutRows = [SHORTCUTS[role].slice(0, 3), SHORTCUTS[role].slice(3)];

  return (
    <Screen title={t('greeting', { name: user?.displayName })} onRefresh={query.refetch}>
      <HeroCard role={role} />
      <LanguagePackOffer />
      <QueryView query={query} skeletonCardCount={1}>
        {({ tip, upcomingTips, continueCard }) => (
          <>
            <TipCard tips={tip ? [tip, ...upcomingTips] : upcomingTips} />
            {continueCard && <ContinueCardView card={continueCard} />}
          </>
        )}
      </QueryView>
      {shortcutRows.map((destinations, rowIndex) => (
        <Row key={rowIndex} wraps align="stretch">
          {destinations.map(name => (
            <DestinationTile key={name} destination={name} minWidth={MIN_TILE_WIDTH * fontScale} />
          ))}
        </Row>
      ))}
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
