import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Target from 'lucide-react-native/icons/target';
import Weight from 'lucide-react-native/icons/weight';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { CloverMark } from '../../../components/CloverMark';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { confirmDiscardChanges } from '../../../components/overlays/requestConfirmation';
import { ACCENT_COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { useServices } from '../../../hooks/useServices';
import { formatNumber } from '../../../utils/numberFormats';
import { GOAL_PRESENTATIONS } from '../../health/components/goalPresentation';
import { GOAL_MET_POINTS } from '../../steps/utils/blessingPoints';
import { formatStepCount } from '../../steps/utils/stepFormats';
import type { ProfileForm } from '../hooks/useProfileForm';
import { useTodayStepCount } from '../hooks/useTodayStepCount';
import type { PageNavigation } from '../types';
import { createProfileSchema, type Profile } from '../utils/profileSchema';
import { OnboardingPage } from './OnboardingPage';

const SMALL_ICONS = [
  { icon: Footprints, color: ACCENT_COLORS.blue },
  { icon: CloverMark, color: ACCENT_COLORS.amber },
  { icon: Weight, color: ACCENT_COLORS.violet },
  { icon: Flame, color: ACCENT_COLORS.orange },
];

interface ProfilePageProps {
  pageNavigation: PageNavigation;
  form: ProfileForm;
  onSubmit: (profile: Profile) => void;
}

export function ProfilePage({ pageNavigation, form, onSubmit }: ProfilePageProps) {
  const { region } = useServices();
  const { control, handleSubmit } = form;
  const { isDirty } = form.formState;
  const { field: goalField } = useController({ control, name: 'goalSteps' });
  const todayStepCount = useTodayStepCount();
  const todayText =
    todayStepCount > 0 ? `You've walked ${formatStepCount(todayStepCount, region)} today.\n` : '';
  const goalOptions = GOAL_PRESENTATIONS.daily_steps.presetTargets.map(goalSteps => ({
    value: String(goalSteps),
    label: formatNumber(goalSteps, region),
  }));
  const enteredGoalSteps = createProfileSchema(region).shape.goalSteps.safeParse(
    goalField.value,
  ).data;

  async function skipPage() {
    if (!isDirty || (await confirmDiscardChanges())) pageNavigation.goForward();
  }

  return (
    <OnboardingPage
      pageNavigation={pageNavigation}
      icon={Target}
      smallIcons={SMALL_ICONS}
      isCompact
      title="Set your pace"
      message={`${todayText}Meet your goal for ${GOAL_MET_POINTS} extra points.`}
      primaryAction={{ label: 'Start walking', onPress: handleSubmit(onSubmit) }}
      secondaryAction={{ label: 'Skip for now', onPress: skipPage }}
    >
      <Card style={styles.card}>
        <FormTextField
          control={control}
          name="goalSteps"
          label="Daily step goal"
          unit="steps"
          keyboardType="number-pad"
          autoFocus
          selectTextOnFocus
        />
        <SegmentedControl
          label="Suggested goals"
          options={goalOptions}
          value={String(enteredGoalSteps ?? '')}
          onChange={goalField.onChange}
        />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="weightKg"
          label="Body weight"
          placeholder="Optional, for calories"
          unit="kg"
          keyboardType="decimal-pad"
        />
      </Card>
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
