import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { StateMessage } from '../../../components/states/StateMessage';
import { StatusPill } from '../../../components/StatusPill';
import { useTheme } from '../../../hooks/useTheme';
import type { ErrorDescription } from '../../../types/errorDescription';

export function RejectedFileMessage({ title, message }: ErrorDescription) {
  const { colors } = useTheme();
  return (
    <StateMessage
      illustration={<IconCircle icon={FileX} color={colors.warningFill} size={72} />}
      title={title}
      message={message}
    >
      <View style={styles.status}>
        <StatusPill tone="success" icon={ShieldCheck} label="Nothing was changed" />
      </View>
    </StateMessage>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'center' } });
