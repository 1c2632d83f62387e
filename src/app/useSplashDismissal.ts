import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../hooks/useServices';

/** Returns a function that hides the splash screen as soon as no query is loading. */
export function useSplashDismissal(): () => void {
  const { splashScreen } = useServices();
  const queryClient = useQueryClient();

  return () => {
    const unsubscribe = queryClient.getQueryCache().subscribe(hideSplashIfIdle);
    hideSplashIfIdle();

    function hideSplashIfIdle() {
      if (queryClient.isFetching() > 0) return;
      unsubscribe();
      // The loaded data renders on the next frame.
      requestAnimationFrame(() => splashScreen.hideSplash());
    }
  };
}
