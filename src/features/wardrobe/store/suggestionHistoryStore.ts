import { createUiStore } from '../../../utils/uiStores';
import { EMPTY_HISTORY } from '../utils/suggestOutfit';

export const suggestionHistoryStore = createUiStore(() => EMPTY_HISTORY);
