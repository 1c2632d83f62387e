import History from 'lucide-react-native/icons/history';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { FormLargeNumberField } from '../../../components/forms/FormLargeNumberField';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useServices } from '../../../hooks/useServices';
import { formatNumber } from '../../../utils/numberFormats';
import { useGoalForm } from '../hooks/useGoalForm';
import type { GoalProgress } from '../types';
import { formatGoalBounds, formatGoalUnit, formatRecentAverage } from '../utils/goalFormats';
import { GOAL_PRESENTATIONS } from './goalPresentation';

interface GoalSheetProps {
  progress: GoalProgress;
  onClose: () => void;
}

export function GoalSheet({ progress: { goal, recentAverage }, onClose }: GoalSheetProps) {
  const { region } = useServices();
  const form = useGoalForm(goal, onClose);
  const { kind } = goal;
  const { editorTitle, fieldLabel, presetTargets } = GOAL_PRESENTATIONS[kind];

  return (
    <Sheet
      title={editorTitle}
      onClose={onClose}
      hasUnsavedChanges={form.isDirty}
      footer={<Button label="Save" onPress={form.submitForm} />}
    >
      {kind !== 'daily_steps' && (
        <ListGroup>
          <SwitchRow title="Track this goal" value={form.isActive} onChange={form.setActive} />
        </ListGroup>
      )}
      {form.isActive && (
        <>
          <View>
            <FormLargeNumberField
              control={form.control}
              name="target"
              label={fieldLabel}
              placeholder="0"
              keyboardType="number-pad"
            />
            {!form.hasTargetError && (
              <ThemedText variant="secondary" color="secondaryText" align="center">
                {formatGoalBounds(kind, region)} {formatGoalUnit(kind)}
              </ThemedText>
            )}
          </View>
          <View role="radiogroup" aria-label="Suggested goals" style={styles.presets}>
            {presetTargets.map(target => (
              <Chip
                key={target}
                role="radio"
                label={formatNumber(target, region)}
                isSelected={target === form.validTarget}
                onPress={() => form.setTarget(target)}
              />
            ))}
          </View>
          <Notice
            tone="action"
            icon={History}
            message={formatRecentAverage(kind, recentAverage, region)}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
});
