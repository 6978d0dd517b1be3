import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { useListQuestionnaireResultsInfiniteQuery } from './endpoints';
import { getHeadline } from './result-text';

export function PastResults(): ReactElement {
  const { t } = useTranslation('questionnaire');
  const { navigate } = useNavigator();
  const { formatDate } = useFormatters();
  const query = useListQuestionnaireResultsInfiniteQuery();
  const results = query.currentData?.pages.flatMap(page => page.items) ?? [];
  return (
    <Section title={t('history.title')}>
      <QueryView query={query} isInline>
        {() =>
          results.length === 0 ? (
            <AppText color="muted">{t('history.empty')}</AppText>
          ) : (
            <RowGroup>
              {results.map(result => (
                <ListRow
                  key={result.id}
                  title={getHeadline(result, t)}
                  description={`${formatDate(result.createdAt)} · ${t('history.age', { months: result.childAgeMonths })}`}
                  icon="clipboard-text-outline"
                  onPress={() => navigate('QuestionnaireResult', { id: result.id })}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          label={t('history.more')}
          variant="text"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
