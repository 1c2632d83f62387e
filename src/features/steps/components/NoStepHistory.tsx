import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/states/EmptyState';
import { ACCENT_COLORS } from '../../../constants/colors';

const SMALL_ICONS = [
  { icon: CalendarDays, color: ACCENT_COLORS.violet },
  { icon: Trophy, color: ACCENT_COLORS.amber },
  { icon: Target, color: ACCENT_COLORS.green },
  { icon: Flame, color: ACCENT_COLORS.orange },
];

export function NoStepHistory() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Footprints}
      smallIcons={SMALL_ICONS}
      title="No steps yet"
      message="Your weeks, months and best days will appear here as you walk."
    >
      <Button
        label="Start a workout"
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Workout' }))}
      />
    </EmptyState>
  );
}
