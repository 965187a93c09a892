import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_DELAY_MS = 200;

interface SearchText {
  searchText: string;
  /** The trimmed `searchText`, once typing has paused. */
  debouncedText: string;
  setSearchText(text: string): void;
}

export function useSearchText(): SearchText {
  const [searchText, setSearchText] = useState('');
  const [debouncedText] = useDebounce(searchText.trim(), DEBOUNCE_DELAY_MS);
  return { searchText, debouncedText, setSearchText };
}
