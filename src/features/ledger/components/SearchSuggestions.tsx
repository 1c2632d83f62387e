import Search from 'lucide-react-native/icons/search';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { EmptyState } from '../../../components/states/EmptyState';
import type { Category } from '../types';
import { resolveCategoryIcon, ILLUSTRATION_ICONS } from './categoryIcons';

interface SearchSuggestionsProps {
  categories: readonly Category[];
  onSelect: (searchText: string) => void;
}

export function SearchSuggestions({ categories, onSelect }: SearchSuggestionsProps) {
  const activeCategories = categories.filter(({ archived }) => !archived);
  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      <SectionTitle size="small" title="Start with a category" />
      <ChipRow>
        {activeCategories.map(({ id, name, icon }) => (
          <Chip
            key={id}
            label={name}
            icon={resolveCategoryIcon(icon)}
            onPress={() => onSelect(name)}
          />
        ))}
      </ChipRow>
      <EmptyState
        icon={Search}
        smallIcons={ILLUSTRATION_ICONS}
        title="Search every month"
        message="Find any expense, and see what the matches add up to."
      />
    </ScreenScrollView>
  );
}
