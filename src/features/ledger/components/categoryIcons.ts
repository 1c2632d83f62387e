import Baby from 'lucide-react-native/icons/baby';
import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Cross from 'lucide-react-native/icons/cross';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plane from 'lucide-react-native/icons/plane';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tag from 'lucide-react-native/icons/tag';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import { ACCENT_COLORS } from '../../../constants/colors';
import type { IconComponent } from '../../../types/icon';

/** `name` is stored in `categories.icon`. */
export const CATEGORY_ICONS = [
  { name: 'utensils', label: 'Cutlery', Icon: Utensils },
  { name: 'shopping-cart', label: 'Trolley', Icon: ShoppingCart },
  { name: 'coffee', label: 'Cup', Icon: Coffee },
  { name: 'bus', label: 'Bus', Icon: Bus },
  { name: 'car', label: 'Car', Icon: Car },
  { name: 'plane', label: 'Plane', Icon: Plane },
  { name: 'house', label: 'House', Icon: House },
  { name: 'zap', label: 'Lightning', Icon: Zap },
  { name: 'wrench', label: 'Spanner', Icon: Wrench },
  { name: 'smartphone', label: 'Phone', Icon: Smartphone },
  { name: 'shopping-bag', label: 'Bag', Icon: ShoppingBag },
  { name: 'shirt', label: 'Shirt', Icon: Shirt },
  { name: 'cross', label: 'Medical cross', Icon: Cross },
  { name: 'dumbbell', label: 'Dumbbell', Icon: Dumbbell },
  { name: 'scissors', label: 'Scissors', Icon: Scissors },
  { name: 'baby', label: 'Baby', Icon: Baby },
  { name: 'graduation-cap', label: 'Graduation cap', Icon: GraduationCap },
  { name: 'paw-print', label: 'Paw', Icon: PawPrint },
  { name: 'gift', label: 'Gift', Icon: Gift },
  { name: 'heart', label: 'Heart', Icon: Heart },
  { name: 'clapperboard', label: 'Film', Icon: Clapperboard },
  { name: 'piggy-bank', label: 'Piggy bank', Icon: PiggyBank },
  { name: 'tag', label: 'Tag', Icon: Tag },
  { name: 'ellipsis', label: 'Dots', Icon: Ellipsis },
];

/** A restored file can hold an unknown `name`, which gets the generic icon. */
export function resolveCategoryIcon(name: string): IconComponent {
  return CATEGORY_ICONS.find(option => option.name === name)?.Icon ?? Tag;
}

/** The small icons of the Ledger's empty states. */
export const ILLUSTRATION_ICONS = [
  { icon: Utensils, color: ACCENT_COLORS.orange },
  { icon: Bus, color: ACCENT_COLORS.blue },
  { icon: House, color: ACCENT_COLORS.violet },
  { icon: ShoppingBag, color: ACCENT_COLORS.pink },
];
