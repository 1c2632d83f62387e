import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { StackHeader } from '../../../components/screen/StackHeader';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';

/** Equal sides keep a centered title still while the GPS pill changes its width. */
const SIDE_WIDTH = 100;

/** A header whose button leaves the screen and keeps the workout open. */
export function SessionHeader({ title, actions }: { title: string; actions: ReactNode }) {
  const navigation = useNavigation();
  const { isNarrow, isLargeText } = useResponsiveLayout();
  const hasEqualSides = Platform.OS !== 'android' && !isNarrow && !isLargeText;
  return (
    <StackHeader
      title={title}
      leading={
        <View style={hasEqualSides && styles.leading}>
          <IconButton label="Minimise" icon={ChevronDown} onPress={navigation.goBack} />
        </View>
      }
      actions={<View style={hasEqualSides && styles.actions}>{actions}</View>}
    />
  );
}

const styles = StyleSheet.create({
  leading: { minWidth: SIDE_WIDTH },
  actions: { minWidth: SIDE_WIDTH, alignItems: 'flex-end' },
});
