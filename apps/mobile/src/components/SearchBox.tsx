import { SearchField } from '@tendero/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 200;

interface SearchBoxProps {
  placeholder: string;
  /** The applied search. Setting it to "" clears the field. */
  search: string;
  onSearchChange: (search: string) => void;
  autoFocus?: boolean;
  action?: ReactNode;
}

/** Holds the typed text itself, so a keystroke re-renders neither the screen nor its list. */
export const SearchBox = ({ search, onSearchChange, ...fieldProps }: SearchBoxProps) => {
  const { t } = useTranslation();
  const [text, setText] = useState(search);
  const [previousSearch, setPreviousSearch] = useState(search);
  const applySearch = useDebouncedCallback(onSearchChange, SEARCH_DELAY_MS);

  if (search !== previousSearch) {
    setPreviousSearch(search);
    if (search === '') setText('');
  }

  const handleChangeText = (newText: string) => {
    setText(newText);
    applySearch(newText.trim());
    if (newText === '') applySearch.flush();
  };

  return (
    <SearchField
      {...fieldProps}
      value={text}
      onChangeText={handleChangeText}
      clearLabel={t('common.clearSearch')}
      maxLength={MAX_SEARCH_LENGTH}
    />
  );
};
