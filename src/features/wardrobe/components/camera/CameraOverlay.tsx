import { Overlay } from '../../../../components/overlays/Overlay';
import { ThemeContext, THEMES } from '../../../../hooks/useTheme';
import { useDraftPhotos } from '../../hooks/useDraftPhotos';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import { CameraPanel } from './CameraPanel';
import { CaptureReview } from './CaptureReview';
import { Viewfinder } from './Viewfinder';

interface CameraOverlayProps {
  /** Receives one draft, and takes over its file. */
  onUsePhoto: (draftPaths: string[]) => void;
  onOpenLibrary: () => void;
  onClose: () => void;
}

/** The full-screen camera. It is an overlay, not a route, so that it can open above a form. */
export function CameraOverlay({ onUsePhoto, onOpenLibrary, onClose }: CameraOverlayProps) {
  const { importPhotos, isImporting } = usePhotoImport();
  const { draftPaths, replaceDrafts } = useDraftPhotos();
  const [draftPath] = draftPaths;

  async function takePhoto(capturePhoto: () => Promise<string>): Promise<void> {
    replaceDrafts(await importPhotos(async () => [await capturePhoto()]));
  }

  function closeCamera(): void {
    replaceDrafts([]);
    onClose();
  }

  return (
    <Overlay onRequestClose={closeCamera}>
      <ThemeContext value={THEMES.dark}>
        <CameraPanel title={draftPath ? 'Use this photo?' : 'Take a photo'} onClose={closeCamera}>
          {draftPath ? (
            <CaptureReview
              draftPath={draftPath}
              onRetake={() => replaceDrafts([])}
              onUsePhoto={() => onUsePhoto(draftPaths)}
            />
          ) : (
            <Viewfinder
              isCapturing={isImporting}
              onShutterPress={takePhoto}
              onOpenLibrary={onOpenLibrary}
            />
          )}
        </CameraPanel>
      </ThemeContext>
    </Overlay>
  );
}
