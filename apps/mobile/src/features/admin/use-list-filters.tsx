import type { RecordSort } from '@steadykin/domain/admin';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar } from '../../ui/Chip';
import { DebouncedSearchField } from '../../ui/DebouncedSearchField';
import { OptionSheet, type Option } from '../../ui/OptionSheet';

interface ListFilters<Sort> {
  q: string | undefined;
  sort: Sort;
  /** Renders the search field and the sort chip, followed by `chips`. */
  renderControls(searchLabel: string, chips?: ReactNode): ReactElement;
}

export const TIME_SORTS = ['newest', 'oldest'] as const;

/** The first of `sorts` is the default. */
export function useListFilters<Sort extends RecordSort>(
  sorts: readonly [Sort, ...Sort[]]
): ListFilters<Sort> {
  const { t } = useTranslation('admin');
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState(sorts[0]);
  const [isSorting, setIsSorting] = useState(false);
  const q = searchText || undefined;
  const getSortLabel = (value: RecordSort): string => t(`sorts.${value}`);
  const options: Option<Sort>[] = sorts.map(value => ({ value, label: getSortLabel(value) }));
  return {
    q,
    sort,
    renderControls: (searchLabel, chips) => (
      <>
        <DebouncedSearchField label={searchLabel} onSearch={setSearchText} />
        <ChipBar>
          <Chip label={getSortLabel(sort)} icon="sort" hasMenu onPress={() => setIsSorting(true)} />
          {chips}
        </ChipBar>
        {isSorting && (
          <OptionSheet
            title={t('list.sort')}
            options={options}
            value={sort}
            onChange={setSort}
            onClose={() => setIsSorting(false)}
          />
        )}
      </>
    ),
  };
}
