import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { Platform } from 'react-native';
import { IconButton } from './IconButton';

export function BackButton({ onPress }: { onPress: () => void }) {
  const isAndroid = Platform.OS === 'android';
  return (
    <IconButton
      label="Back"
      icon={isAndroid ? ArrowLeft : ChevronLeft}
      variant={isAndroid ? 'plain' : 'outlined'}
      onPress={onPress}
    />
  );
}
