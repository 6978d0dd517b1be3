import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { SearchField } from './TextField';
import { useDebouncedValue } from './use-debounced-value';

/** Holds the typed text itself, so that a keystroke does not render the list that it filters. */
export function DebouncedSearchField({
  label,
  onSearch,
}: {
  label: string;
  onSearch(text: string): void;
}): ReactElement {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const reportSearch = useEffectEvent(onSearch);
  useEffect(() => reportSearch(searchText), [searchText]);
  return <SearchField label={label} value={text} onChangeText={setText} />;
}
