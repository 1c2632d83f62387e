import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { StackHeader } from '../../../components/screen/StackHeader';

/** A header whose button leaves the screen and keeps the workout open. */
export function SessionHeader(headerProps: { title: string; actions: ReactNode }) {
  const navigation = useNavigation();
  return (
    <StackHeader
      {...headerProps}
      leading={<IconButton label="Minimise" icon={ChevronDown} onPress={navigation.goBack} />}
    />
  );
}
