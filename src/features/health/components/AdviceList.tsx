import { useNavigation } from '@react-navigation/native';
import Bed from 'lucide-react-native/icons/bed';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Leaf from 'lucide-react-native/icons/leaf';
import Sprout from 'lucide-react-native/icons/sprout';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import type { IconComponent } from '../../../types/icon';
import type { Advice, AdviceRuleId } from '../types';
import { AdviceCard } from './AdviceCard';

const RULE_APPEARANCES: Record<AdviceRuleId, { icon: IconComponent; tone: Tone }> = {
  rest: { icon: Bed, tone: 'warning' },
  near_goal: { icon: Sprout, tone: 'success' },
  low_average: { icon: Footprints, tone: 'success' },
  no_workout: { icon: Dumbbell, tone: 'action' },
  goal_praise: { icon: Trophy, tone: 'gold' },
};

export function AdviceList({ adviceList }: { adviceList: readonly Advice[] }) {
  const navigation = useNavigation();
  const workoutAction = {
    label: 'Choose a workout',
    onPress: () => navigation.navigate('Tabs', { screen: 'Workout' }),
  };

  if (adviceList.length === 0) {
    return (
      <AdviceCard
        title="Nothing to change today"
        text="Carry on at your own pace. Tips show up here when they can help."
        icon={Leaf}
        tone="success"
      />
    );
  }
  return (
    <View style={styles.list}>
      {adviceList.map(({ ruleId, title, text }) => (
        <AdviceCard
          key={ruleId}
          {...RULE_APPEARANCES[ruleId]}
          title={title}
          text={text}
          action={ruleId === 'no_workout' ? workoutAction : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
