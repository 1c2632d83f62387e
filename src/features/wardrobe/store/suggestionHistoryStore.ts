import type { LocalDate } from '../../../types/calendar';
import { createUiStore } from '../../../utils/uiStores';
import type { SuggestionHistory } from '../types';
import { EMPTY_HISTORY } from '../utils/suggestOutfit';

/** A session ends at midnight, because the app's process can live for weeks. */
const historyStore = createUiStore(() => ({ date: '', history: EMPTY_HISTORY }));

export function getSuggestionHistory(today: LocalDate): SuggestionHistory {
  const { date, history } = historyStore.getState();
  return date === today ? history : EMPTY_HISTORY;
}

export function setSuggestionHistory(date: LocalDate, history: SuggestionHistory): void {
  historyStore.setState({ date, history });
}
