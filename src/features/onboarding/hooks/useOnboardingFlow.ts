import { useState } from 'react';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { useRuntime } from '../../../hooks/useRuntime';
import { restoreCountState } from '../../backup/service/backupHistory';
import { completeOnboarding } from '../service/completeOnboarding';
import type { PageDirection, PageNavigation } from '../types';

const PAGE_NAMES = ['welcome', 'health', 'motion', 'profile'] as const;

export function useOnboardingFlow() {
  const runtime = useRuntime();
  const isFocused = useIsScreenFocused();
  const [pageIndex, setPageIndex] = useState(0);
  const [direction, setDirection] = useState<PageDirection>(0);
  const [handledRestoreCount, setHandledRestoreCount] = useState(0);
  const restoreCount = useDatabaseQuery(['restoreCount'], restoreCountState.readValue).data ?? 0;
  const { runMutation: completeFlow } = useDatabaseMutation(completeOnboarding, {
    // Starts the work that was waiting for a permission.
    onSuccess: () => void runtime.refreshData(),
  });

  function showPage(nextPageIndex: number) {
    setDirection(nextPageIndex < pageIndex ? -1 : 1);
    setPageIndex(nextPageIndex);
  }

  if (restoreCount > handledRestoreCount) {
    setHandledRestoreCount(restoreCount);
    showPage(PAGE_NAMES.indexOf('health'));
  }

  const isRestored = handledRestoreCount > 0;
  // The profile page would overwrite the restored weight and goal history.
  const pageNames = PAGE_NAMES.filter(pageName => !isRestored || pageName !== 'profile');
  const pageNavigation: PageNavigation = {
    pageIndex,
    pageCount: pageNames.length,
    direction,
    goBack: () => showPage(pageIndex - 1),
    goForward: () => {
      if (pageIndex < pageNames.length - 1) showPage(pageIndex + 1);
      else completeFlow(null);
    },
  };
  useHardwareBack(pageNavigation.goBack, isFocused && pageIndex > 0);

  return { pageName: pageNames[pageIndex], pageNavigation, completeFlow };
}
