import type { Programme, ProgrammeType } from '@steadykin/domain/resources';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountryName } from '../../i18n/countries';
import { useLanguage } from '../../i18n/language';
import { AppText } from '../../ui/AppText';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { useListProgrammesQuery } from './endpoints';
import { RESOURCE_TYPE_ICONS } from './resource-types';
import { useSearchCountry } from './use-search-area';

/** The programmes of `type` among `programmes`, each opening its own screen. */
export function ProgrammeRows({
  programmes,
  type,
}: {
  programmes: Programme[];
  type: ProgrammeType;
}): ReactElement {
  const { t } = useTranslation('resources');
  const { navigate } = useNavigator();
  const matches = programmes.filter(programme => programme.type === type);
  if (matches.length === 0) return <AppText color="muted">{t('programmes.none')}</AppText>;
  return (
    <RowGroup>
      {matches.map(({ id, name, summary, country }) => (
        <ListRow
          key={id}
          title={name}
          description={summary}
          onPress={() => navigate('Programme', country ? { id, country } : { id })}
        />
      ))}
    </RowGroup>
  );
}

export function ProgrammesLink(): ReactElement {
  const { t } = useTranslation('resources');
  const { navigate } = useNavigator();
  const language = useLanguage();
  const country = useSearchCountry();
  const { currentData } = useListProgrammesQuery({ country, language });
  const count = currentData?.items.filter(
    programme => programme.type === 'government_programme'
  ).length;
  return (
    <RowGroup>
      <ListRow
        title={t('filters.government_programme')}
        description={
          count && country
            ? t('programmes.count', { count, country: getCountryName(country, language) })
            : t('programmes.hint')
        }
        icon={RESOURCE_TYPE_ICONS.government_programme}
        onPress={() => navigate('Programmes')}
      />
    </RowGroup>
  );
}
