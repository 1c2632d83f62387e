import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { announceAlert } from '../../../components/announceAlert';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { useServices } from '../../../hooks/useServices';
import { logError } from '../../../utils/logError';
import { claimGoalCelebration } from '../service/goalCelebration';
import type { StepDay } from '../types';
import { GOAL_MET_POINTS } from '../utils/blessingPoints';

const CELEBRATION_DURATION_MS = 3_000;

/** Returns `true` for a few seconds, the first time that the user sees today's goal met. */
export function useGoalCelebration({ date, isGoalMet }: StepDay): boolean {
  const { appVisibility, database, haptics } = useServices();
  const today = useCurrentDate();
  const isFocused = useIsScreenFocused();
  const isForeground = useSyncExternalStore(
    useCallback(listener => appVisibility.subscribe(listener), [appVisibility]),
    () => appVisibility.isForeground(),
  );
  const [isCelebrating, setIsCelebrating] = useState(false);
  const isMetGoalVisible = isGoalMet && date === today && isFocused && isForeground;

  useEffect(() => {
    async function startCelebration() {
      if (!(await claimGoalCelebration(database, date))) return;
      haptics.playSuccess();
      announceAlert(`Goal reached! You earned ${GOAL_MET_POINTS} extra blessings.`);
      setIsCelebrating(true);
    }
    if (isMetGoalVisible) startCelebration().catch(error => logError('startCelebration', error));
  }, [database, date, haptics, isMetGoalVisible]);

  useEffect(() => {
    if (!isCelebrating) return;
    const timeoutId = setTimeout(() => setIsCelebrating(false), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isCelebrating]);

  return isCelebrating;
}
