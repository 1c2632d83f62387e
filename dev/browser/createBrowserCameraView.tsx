import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { CameraViewProps } from '../../src/services/Camera';
import type { FakeFileSystem } from '../fakes/FakeFileSystem';
import { chooseLocalFiles } from './chooseLocalFiles';

/** Returns a camera view whose shutter asks for an image file. */
export function createBrowserCameraView(fileSystem: FakeFileSystem) {
  async function capturePhoto(): Promise<string> {
    const [file] = await chooseLocalFiles({ accept: 'image/*' });
    if (!file) throw new Error('The file chooser was cancelled');
    return fileSystem.writeTemporaryFile('capture.jpg', file.bytes);
  }

  return function BrowserCameraView({ ref, onReady }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady(), []);
    return <div className="camera-view">In the preview, the shutter asks for an image file.</div>;
  };
}
