import { ActivityIndicator } from 'react-native';
import { StateMessage } from '../../../components/states/StateMessage';
import { useTheme } from '../../../hooks/useTheme';
import { ImportPage } from './ImportPage';

export function BusyStep({ title }: { title: string }) {
  const { colors } = useTheme();
  return (
    <ImportPage>
      <StateMessage
        illustration={<ActivityIndicator aria-label={title} size="large" color={colors.action} />}
        title={title}
        message="A large file can take a moment."
      />
    </ImportPage>
  );
}
