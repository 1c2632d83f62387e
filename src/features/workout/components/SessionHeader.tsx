import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { StackHeader } from '../../../components/screen/StackHeader';

/** A header whose button leaves the screen and keeps the workout open. */
export function SessionHeader({ title, actions }: { title: string; actions: ReactNode }) {
  const navigation = useNavigation();
  return (
    <StackHeader
      title={title}
      leading={<IconButton label="Minimise" icon={ChevronDown} onPress={navigation.goBack} />}
      actions={actions}
    />
  );
}
