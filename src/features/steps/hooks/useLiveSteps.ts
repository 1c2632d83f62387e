import { useEffect } from 'react';
import { useStore } from 'zustand';
import { usePermission } from '../../../hooks/usePermission';
import { useRuntime } from '../../../hooks/useRuntime';
import { logError } from '../../../utils/logError';
import { getLiveStepCounter } from '../service/liveStepCounter';
import type { StepDay } from '../types';

/** Returns the steps of `day`, including those that the pedometer counted since the last save. */
export function useLiveSteps(day: StepDay): number {
  const counter = getLiveStepCounter(useRuntime());
  const isMotionGranted = usePermission('pedometer').status === 'granted';

  useEffect(() => {
    // Granting a permission commits nothing, so the counter would not notice it.
    if (isMotionGranted) counter.refreshCounter().catch(error => logError('refreshCounter', error));
  }, [counter, isMotionGranted]);

  return useStore(counter.store, ({ total }) =>
    total?.date === day.date ? Math.max(total.steps, day.steps) : day.steps,
  );
}
