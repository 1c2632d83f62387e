import { showToast } from '../../../components/toast/showToast';
import { useServices } from '../../../hooks/useServices';

export function useSuccessFeedback() {
  const { haptics } = useServices();
  return function showSuccess(message: string): void {
    haptics.playLightImpact();
    showToast({ message });
  };
}
