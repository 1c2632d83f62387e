import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useState, type ReactNode } from 'react';
import { CurrentDateContext } from '../hooks/useCurrentDate';
import { useRuntime } from '../hooks/useRuntime';
import { getCurrentDate } from '../utils/dates';

/** Bounds the delay in noticing that the user changed the clock. */
const MAX_CHECK_INTERVAL_MS = 60_000;

/** Provides today's date, and refreshes the app's data when it changes and on each foreground. */
export function CurrentDateProvider({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const { appVisibility, clock } = runtime.services;
  const [currentDate, setCurrentDate] = useState(() => getCurrentDate(clock));

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;

    function refreshApp() {
      setCurrentDate(getCurrentDate(clock));
      void runtime.refreshData();
    }

    function scheduleDateCheck() {
      const currentTime = clock.getCurrentTime();
      const msUntilMidnight = endOfDay(currentTime).getTime() + 1 - currentTime.getTime();
      timeoutId = setTimeout(checkDate, Math.min(msUntilMidnight, MAX_CHECK_INTERVAL_MS));
    }

    function checkDate() {
      if (getCurrentDate(clock) === currentDate) scheduleDateCheck();
      else refreshApp();
    }

    scheduleDateCheck();
    const unsubscribe = appVisibility.subscribe(isForeground => {
      if (isForeground) refreshApp();
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [appVisibility, clock, currentDate, runtime]);

  return <CurrentDateContext value={currentDate}>{children}</CurrentDateContext>;
}
