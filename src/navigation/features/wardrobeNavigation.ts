import Shirt from 'lucide-react-native/icons/shirt';
import { ItemDetailScreen } from '../../features/wardrobe/screens/ItemDetailScreen';
import { SavedOutfitsScreen } from '../../features/wardrobe/screens/SavedOutfitsScreen';
import { SuggestedOutfitScreen } from '../../features/wardrobe/screens/SuggestedOutfitScreen';
import { WardrobeScreen } from '../../features/wardrobe/screens/WardrobeScreen';
import type { FeatureNavigation } from '../types';

export const wardrobeNavigation: FeatureNavigation = {
  tab: { name: 'Wardrobe', icon: Shirt, getComponent: () => WardrobeScreen },
  stackScreens: [
    { name: 'ItemDetail', getComponent: () => ItemDetailScreen },
    { name: 'SavedOutfits', getComponent: () => SavedOutfitsScreen },
    { name: 'SuggestedOutfit', getComponent: () => SuggestedOutfitScreen },
  ],
};
