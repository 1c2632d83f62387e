import Trash from 'lucide-react-native/icons/trash';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useTheme } from '../../../hooks/useTheme';
import { useDeleteAllData } from '../hooks/useDeleteAllData';
import { ProgressDialog } from './ProgressDialog';

export function DeleteAllRow() {
  const { colors } = useTheme();
  const { progress, startDeletion } = useDeleteAllData();
  return (
    <>
      <ListGroup>
        <ListRow
          title="Delete all data"
          titleColor="danger"
          leading={<IconCircle icon={Trash} color={colors.danger} size={32} />}
          onPress={startDeletion}
        />
      </ListGroup>
      {progress && <ProgressDialog {...progress} isIndeterminate />}
    </>
  );
}
