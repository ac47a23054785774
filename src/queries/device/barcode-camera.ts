import { useEffect, useState } from 'react';
import { useOnReturn } from './app-state';
import { useServices } from './services-context';

type CameraStatus = 'asking' | 'ready' | 'denied' | 'absent';

/** Asks for the camera as the calling component appears. */
export function useBarcodeCamera() {
  const { barcodeCamera } = useServices();
  const [status, setStatus] = useState<CameraStatus>(barcodeCamera ? 'asking' : 'absent');
  const onFailure = () => setStatus('absent');

  useEffect(() => {
    barcodeCamera?.requestAccess().then(
      (isGranted) => setStatus(isGranted ? 'ready' : 'denied'),
      () => setStatus('absent'),
    );
  }, [barcodeCamera]);

  // The user may have allowed it in the system's settings.
  useOnReturn(() => {
    barcodeCamera?.hasAccess().then((isGranted) => isGranted && setStatus('ready'), onFailure);
  });

  return {
    status,
    Viewfinder: status === 'ready' ? barcodeCamera?.Viewfinder : undefined,
    onFailure,
  };
}
