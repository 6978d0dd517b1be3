import type { Programme } from '@steadykin/domain/resources';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ContactRows } from './ContactRows';
import { useListProgrammesQuery } from './endpoints';
import { useSearchCountry } from './use-search-area';

const SECTION_FIELDS = ['eligibility', 'howToApply'] as const;

export function ProgrammeDetails({ programme }: { programme: Programme }): ReactElement {
  const { t } = useTranslation('resources');
  const direction = getTextDirection(programme.summary);
  return (
    <>
      <AppText variant="title" direction={direction}>
        {programme.name}
      </AppText>
      <AppText variant="bodyLarge" color="muted" direction={direction}>
        {programme.summary}
      </AppText>
      {SECTION_FIELDS.map(field => (
        <Card key={field}>
          <AppText variant="heading">{t(`programmes.${field}`)}</AppText>
          <AppText direction={direction}>{programme[field]}</AppText>
        </Card>
      ))}
      <ContactRows phone={programme.phone} website={programme.website} />
      <AppText variant="caption" color="muted">
        {t('programmes.caution')}
      </AppText>
      {programme.type === 'certification' && (
        <AppText variant="caption" color="muted">
          {t('programmes.independent')}
        </AppText>
      )}
    </>
  );
}

export function ProgrammeScreen(): ReactElement {
  const { t } = useTranslation(['resources', 'common']);
  const { replace } = useNavigator();
  const searchCountry = useSearchCountry();
  const { id, country = searchCountry } = useRouteParams<'Programme'>();
  // The country's list is stored on the device, so its records open offline.
  const query = useListProgrammesQuery({ country, language: useLanguage() });
  const programme = query.currentData?.items.find(item => item.id === id);
  return (
    <Screen title={t('detail.title')}>
      <QueryView query={query}>
        {() =>
          programme ? (
            <ProgrammeDetails programme={programme} />
          ) : (
            <EmptyState
              icon="bank-outline"
              title={t('common:errors.not_found')}
              action={{ label: t('common:seeAll'), onPress: () => replace('Programmes') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
