import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../hooks/useServices';
import { useHealthAccess } from '../../steps/hooks/useHealthAccess';

/** Returns the health store's total for today, or 0 while it is unknown. */
export function useTodayStepCount(): number {
  const { healthStore } = useServices();
  const { data: stepCount } = useQuery({
    queryKey: ['healthStoreToday'],
    queryFn: () => healthStore.getToday(),
    enabled: useHealthAccess().status === 'granted',
    // A static query is not reloaded after a commit, so a slow store cannot delay a save.
    staleTime: 'static',
  });
  return typeof stepCount === 'number' ? stepCount : 0;
}
