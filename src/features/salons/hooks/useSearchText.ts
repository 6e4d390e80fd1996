import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';

const DEBOUNCE_DELAY_MS = 250;

interface SearchTextState {
  inputText: string;
  setInputText: (text: string) => void;
  /** The trimmed inputText, once typing pauses. */
  searchText: string;
}

export function useSearchText(): SearchTextState {
  const [inputText, setInputText] = useState('');
  return { inputText, setInputText, searchText: useDebouncedValue(inputText.trim(), DEBOUNCE_DELAY_MS) };
}
