import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { PhotoImage } from '../photos/PhotoImage';
import { CameraLayout } from './CameraLayout';

interface CaptureReviewProps {
  draftPath: string;
  onRetake: () => void;
  onUsePhoto: () => void;
}

export function CaptureReview({ draftPath, onRetake, onUsePhoto }: CaptureReviewProps) {
  return (
    <CameraLayout
      controls={
        <ButtonRow>
          <Button label="Retake" icon={RotateCcw} variant="neutral" onPress={onRetake} />
          <Button label="Use photo" icon={Check} onPress={onUsePhoto} />
        </ButtonRow>
      }
    >
      <PhotoImage path={draftPath} description="The photo you took" />
    </CameraLayout>
  );
}
