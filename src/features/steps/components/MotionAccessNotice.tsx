import Footprints from 'lucide-react-native/icons/footprints';
import { Notice } from '../../../components/Notice';
import { useMotionNotice } from '../hooks/useMotionNotice';

export function MotionAccessNotice() {
  const { isVisible, action, dismissNotice } = useMotionNotice();
  if (!isVisible) return null;
  return (
    <Notice
      tone="action"
      icon={Footprints}
      title="See your steps live"
      message="With motion access, the ring moves as you walk."
      action={action}
      onDismiss={dismissNotice}
    />
  );
}
