import { ROLES } from '@steadykin/domain/account';
import { POST_SORTS, TOPICS, type PostFilters } from '@steadykin/domain/community';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_OPTIONS } from '../../i18n/language';
import { Chip, ChipBar } from '../../ui/Chip';
import { OptionSheet, type Option } from '../../ui/OptionSheet';

interface FilterChipProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

function FilterChip<Value>(props: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find(({ value }) => value && value === props.value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? props.title}
        isSelected={selectedOption !== undefined}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function FeedFilters({
  filters,
  onChange,
}: {
  filters: PostFilters;
  onChange(filters: PostFilters): void;
}): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const allOption = { value: undefined, label: t('common:all') };
  return (
    <ChipBar>
      <FilterChip
        title={t('filters.sort')}
        options={POST_SORTS.map(value => ({ value, label: t(`sorts.${value}`) }))}
        value={filters.sort}
        onChange={sort => onChange({ ...filters, sort })}
      />
      <FilterChip
        title={t('filters.topic')}
        options={[allOption, ...TOPICS.map(value => ({ value, label: t(`topics.${value}`) }))]}
        value={filters.topic}
        onChange={topic => onChange({ ...filters, topic })}
      />
      <FilterChip
        title={t('filters.role')}
        options={[allOption, ...ROLES.map(value => ({ value, label: t(`common:roles.${value}`) }))]}
        value={filters.role}
        onChange={role => onChange({ ...filters, role })}
      />
      <FilterChip
        title={t('filters.language')}
        options={[allOption, ...LANGUAGE_OPTIONS]}
        value={filters.language}
        onChange={language => onChange({ ...filters, language })}
      />
    </ChipBar>
  );
}
