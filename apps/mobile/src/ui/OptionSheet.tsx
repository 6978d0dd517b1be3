import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeSearchText } from '../i18n/typed-text';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { ChoiceRow, ListRow, RowGroup } from './ListRow';
import { Sheet } from './Sheet';
import { SearchField } from './TextField';

// A longer list gets a search field and shows its first matches.
const MAX_VISIBLE_OPTION_COUNT = 25;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  onClose(): void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = options.filter(option =>
    normalizeSearchText(option.label).includes(normalizeSearchText(query))
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > MAX_VISIBLE_OPTION_COUNT && (
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 ? (
        <AppText color="muted">{t('noMatches')}</AppText>
      ) : (
        <RowGroup>
          {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map(option => (
            <ChoiceRow
              key={option.label}
              role="radio"
              title={option.label}
              description={option.description}
              icon={option.icon}
              isChecked={option.value === value}
              onChange={() => {
                onClose();
                onChange(option.value);
              }}
            />
          ))}
        </RowGroup>
      )}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <AppText variant="caption" color="muted">
          {t('searchForMore')}
        </AppText>
      )}
    </Sheet>
  );
}

/** A row that shows the chosen option and opens the list of options. */
export function SelectRow<Value>({
  icon,
  ...props
}: Omit<OptionSheetProps<Value>, 'onClose'> & { icon?: IconName }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = props.options.find(option => option.value === props.value)?.label;
  return (
    <>
      <ListRow
        title={props.title}
        description={selectedLabel ?? t('choose')}
        icon={icon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export interface SheetAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

export function ActionSheet({
  title,
  actions,
  onClose,
}: {
  title: string;
  actions: SheetAction[];
  onClose(): void;
}): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'urgent' : 'primary'}
            trailing={null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
