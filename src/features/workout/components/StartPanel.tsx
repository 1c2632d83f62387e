import Play from 'lucide-react-native/icons/play';
import Weight from 'lucide-react-native/icons/weight';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Grid } from '../../../components/Grid';
import type { WorkoutMode } from '../../../constants/workoutModes';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { WeightSheet } from '../../preferences/components/WeightSheet';
import { useSettings } from '../../preferences/hooks/useSettings';
import { FALLBACK_WEIGHT_KG } from '../../preferences/utils/defaultSettings';
import { useSessionActions } from '../hooks/useSessionActions';
import { WORKOUT_MODES } from '../utils/workoutModes';
import { Footnote } from './Footnote';
import { ModeCard } from './ModeCard';

interface StartPanelProps {
  selectedMode: WorkoutMode;
  onSelectMode: (mode: WorkoutMode) => void;
}

export function StartPanel({ selectedMode, onSelectMode }: StartPanelProps) {
  const { weightKg: storedWeightKg, strideCm } = useSettings();
  const { startWorkout } = useSessionActions();
  const [isWeightSheetOpen, setIsWeightSheetOpen] = useState(false);
  const weightKg = storedWeightKg ?? FALLBACK_WEIGHT_KG;
  const { runAction } = useExclusiveAction();
  const requestStart = () =>
    runAction(() => startWorkout({ mode: selectedMode, weightKg, strideCm }));

  return (
    <>
      <View role="radiogroup" aria-label="Mode">
        <Grid columnCount={2}>
          {WORKOUT_MODES.map(mode => (
            <ModeCard
              key={mode}
              mode={mode}
              weightKg={weightKg}
              isSelected={mode === selectedMode}
              onPress={() => onSelectMode(mode)}
            />
          ))}
        </Grid>
      </View>
      <Button label="Start" icon={Play} onPress={requestStart} />
      {storedWeightKg === null && (
        <Footnote
          icon={Weight}
          text={`Using ${FALLBACK_WEIGHT_KG} kg for calories until you set your weight.`}
          action={{ label: 'Set weight', onPress: () => setIsWeightSheetOpen(true) }}
        />
      )}
      {isWeightSheetOpen && <WeightSheet onClose={() => setIsWeightSheetOpen(false)} />}
    </>
  );
}
