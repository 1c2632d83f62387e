import { resolveCategoryIcon } from '../../ledger/components/categoryIcons';
import { DEFAULT_CATEGORIES } from '../../ledger/utils/categoryRules';

export const ILLUSTRATION_ICONS = DEFAULT_CATEGORIES.slice(0, 4).map(({ icon, color }) => ({
  icon: resolveCategoryIcon(icon),
  color,
}));
