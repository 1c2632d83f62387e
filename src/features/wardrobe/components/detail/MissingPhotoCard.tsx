import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { IconCircle } from '../../../../components/IconCircle';
import { StateMessage } from '../../../../components/states/StateMessage';
import { ACCENT_COLORS } from '../../../../constants/colors';
import { useDatabaseMutation } from '../../../../hooks/useDatabaseMutation';
import { replaceItemPhoto } from '../../service/itemOperations';
import type { ClothingItem } from '../../types';
import { ReplacementPhotoChooser } from '../photos/ReplacementPhotoChooser';

export function MissingPhotoCard({ item }: { item: ClothingItem }) {
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
  const { runMutation } = useDatabaseMutation(replaceItemPhoto, {
    successMessage: 'Photo replaced',
  });
  return (
    <Card>
      <StateMessage
        illustration={<IconCircle icon={ImageOff} color={ACCENT_COLORS.slate} size={72} />}
        title="Photo missing"
        message="Its file is no longer on this phone."
      >
        <Button label="Replace photo" icon={Camera} onPress={() => setIsChoosingPhoto(true)} />
      </StateMessage>
      {isChoosingPhoto && (
        <ReplacementPhotoChooser
          onChoose={draftPath => runMutation({ item, draftPath })}
          onClose={() => setIsChoosingPhoto(false)}
        />
      )}
    </Card>
  );
}
