import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePermission } from '../../../../hooks/usePermission';
import { useServices } from '../../../../hooks/useServices';
import type { CameraViewHandle } from '../../../../services/Camera';
import { logError } from '../../../../utils/logError';
import { CameraLayout } from './CameraLayout';
import { CameraUnavailableState } from './CameraUnavailableState';
import { ShutterControls } from './ShutterControls';

interface ViewfinderProps {
  isCapturing: boolean;
  onShutterPress: (capturePhoto: CameraViewHandle['capturePhoto']) => void;
  onOpenLibrary: () => void;
}

/** Requests camera access, then shows the live image with its shutter. */
export function Viewfinder({ isCapturing, onShutterPress, onOpenLibrary }: ViewfinderProps) {
  const { camera } = useServices();
  const { status, requestPermission } = usePermission('camera');
  const [sessionState, setSessionState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const cameraRef = useRef<CameraViewHandle>(null);

  function handleSessionError(error: Error): void {
    logError('camera session', error);
    setSessionState('failed');
  }

  const requestAccess = useEffectEvent(() => requestPermission().catch(handleSessionError));
  useEffect(() => {
    if (status === 'undetermined' && sessionState === 'starting') void requestAccess();
  }, [sessionState, status]);

  function handleShutterPress(): void {
    if (cameraRef.current) onShutterPress(cameraRef.current.capturePhoto);
  }

  if (status === 'denied' || status === 'unavailable') {
    return <CameraUnavailableState isDenied={status === 'denied'} onOpenLibrary={onOpenLibrary} />;
  }
  if (sessionState === 'failed') {
    return (
      <CameraUnavailableState
        isDenied={false}
        onRetry={() => setSessionState('starting')}
        onOpenLibrary={onOpenLibrary}
      />
    );
  }
  return (
    <CameraLayout
      controls={
        <ShutterControls
          isShutterDisabled={sessionState !== 'ready' || isCapturing}
          onShutterPress={handleShutterPress}
          onOpenLibrary={onOpenLibrary}
        />
      }
    >
      {status === 'granted' && (
        <camera.View
          ref={cameraRef}
          isActive
          onReady={() => setSessionState('ready')}
          onError={handleSessionError}
        />
      )}
    </CameraLayout>
  );
}
