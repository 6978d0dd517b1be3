import { programmeTypeSchema } from '@steadykin/domain/resources';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listCountryOptions } from '../../i18n/countries';
import { useLanguage } from '../../i18n/language';
import { Section } from '../../ui/layout';
import { RowGroup } from '../../ui/ListRow';
import { SelectRow } from '../../ui/OptionSheet';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useListProgrammesQuery } from './endpoints';
import { ProgrammeRows } from './ProgrammeRows';
import { useSearchCountry } from './use-search-area';

export function ProgrammesScreen(): ReactElement {
  const { t } = useTranslation('resources');
  const language = useLanguage();
  const [country, setCountry] = useState(useSearchCountry());
  const countryOptions = useMemo(() => listCountryOptions(language), [language]);
  const query = useListProgrammesQuery({ country, language });
  return (
    <Screen title={t('programmes.title')} onRefresh={query.refetch}>
      <RowGroup>
        <SelectRow
          title={t('programmes.country')}
          icon="earth"
          options={countryOptions}
          value={country}
          onChange={setCountry}
        />
      </RowGroup>
      <QueryView query={query}>
        {page =>
          programmeTypeSchema.options.map(type => (
            <Section key={type} title={t(`filters.${type}`)}>
              <ProgrammeRows programmes={page.items} type={type} />
            </Section>
          ))
        }
      </QueryView>
    </Screen>
  );
}
