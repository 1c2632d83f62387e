import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { StateMessage } from '../../../components/states/StateMessage';
import { useTheme } from '../../../hooks/useTheme';
import type { ErrorDescription } from '../../../types/errorDescription';
import { ImportPage } from './ImportPage';

interface RejectedStepProps {
  error: ErrorDescription;
  onChooseFile: () => void;
}

export function RejectedStep({ error, onChooseFile }: RejectedStepProps) {
  const { colors } = useTheme();
  return (
    <ImportPage
      footer={<Button label="Choose another file" icon={FolderOpen} onPress={onChooseFile} />}
    >
      <StateMessage
        {...error}
        illustration={<IconCircle icon={FileX} color={colors.warningFill} size={72} />}
      />
    </ImportPage>
  );
}
