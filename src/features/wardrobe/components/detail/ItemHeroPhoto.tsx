import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { IconCircle } from '../../../../components/IconCircle';
import { StateMessage } from '../../../../components/states/StateMessage';
import { ACCENT_COLORS } from '../../../../constants/colors';
import { RADIUS } from '../../../../constants/spacing';
import { useDatabaseMutation } from '../../../../hooks/useDatabaseMutation';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';
import { useServices } from '../../../../hooks/useServices';
import { replaceItemPhoto } from '../../service/itemOperations';
import { resolvePhotoPath } from '../../service/photoDirectory';
import { reportMissingPhoto, useIsPhotoMissing } from '../../store/missingPhotoStore';
import type { ClothingItem } from '../../types';
import { PhotoFrame } from '../photos/PhotoFrame';
import { PhotoImage } from '../photos/PhotoImage';
import { ReplacementPhotoChooser } from '../photos/ReplacementPhotoChooser';

const WINDOW_HEIGHT_FRACTION = 0.44;

function MissingPhotoCard({ item }: { item: ClothingItem }) {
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

/** Shows the whole photo, whatever its shape, over a blurred copy that fills the frame. */
export function ItemHeroPhoto({ item }: { item: ClothingItem }) {
  const { fileSystem } = useServices();
  const { windowHeight } = useResponsiveLayout();
  const isMissing = useIsPhotoMissing(item.photoPath);
  if (isMissing) return <MissingPhotoCard item={item} />;

  const path = resolvePhotoPath(fileSystem, item.photoPath);
  const height = Math.round(windowHeight * WINDOW_HEIGHT_FRACTION);
  return (
    <PhotoFrame style={{ height, borderRadius: RADIUS.card }}>
      <PhotoImage path={path} blurRadius={40} />
      <PhotoImage
        path={path}
        description={`Photo of ${item.name}`}
        contentFit="contain"
        onError={() => reportMissingPhoto(item.photoPath)}
      />
    </PhotoFrame>
  );
}
