import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/useRuntime';
import { getHealthSync } from '../service/healthSync';

/** Health Connect limits the rate of reads. */
const POLL_INTERVAL_MS = 60_000;

/** Syncs when the screen regains focus and periodically while it has focus. */
export function useStepRefresh() {
  const runtime = useRuntime();
  const healthSync = getHealthSync(runtime);
  const isStale = useStore(healthSync.store, state => state.isStale);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isFirstFocusRef = useRef(true);

  useFocusEffect(
    useCallback(() => {
      // The first focus follows the launch, which has already started a sync.
      if (!isFirstFocusRef.current) void healthSync.syncSteps();
      isFirstFocusRef.current = false;
      const intervalId = setInterval(() => void healthSync.syncSteps(), POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [healthSync]),
  );

  function refreshSteps() {
    setIsRefreshing(true);
    void runtime.refreshData().then(() => setIsRefreshing(false));
  }

  return { isStale, isRefreshing, refreshSteps };
}
