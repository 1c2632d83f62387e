import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../Button';
import { IconCircle } from '../IconCircle';
import { StateMessage } from './StateMessage';

export interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = "Couldn't load this",
  message = 'Nothing has been changed or deleted. Please try again.',
  onRetry,
}: ErrorStateProps) {
  const { colors } = useTheme();
  return (
    <StateMessage
      illustration={<IconCircle icon={TriangleAlert} color={colors.warningFill} size={72} />}
      title={title}
      message={message}
    >
      <Button label="Retry" icon={RotateCw} onPress={onRetry} />
    </StateMessage>
  );
}
