import { useEffect, useState } from 'react';

export const SEARCH_DEBOUNCE_MS = 150;

/** Follows `text` once typing pauses, so that a search does not run for every keystroke. */
export function useDebouncedSearchText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
  return debouncedText;
}
