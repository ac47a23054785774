import { useEffect, useState } from 'react';
import { useServices } from './services-context';

export type CameraStatus = 'asking' | 'ready' | 'denied' | 'absent';

/** Asks for the camera as the calling component appears. */
export function useBarcodeCamera() {
  const { barcodeCamera } = useServices();
  const [status, setStatus] = useState<CameraStatus>(barcodeCamera ? 'asking' : 'absent');

  useEffect(() => {
    barcodeCamera?.requestAccess().then(
      (isGranted) => setStatus(isGranted ? 'ready' : 'denied'),
      () => setStatus('absent'),
    );
  }, [barcodeCamera]);

  return {
    status,
    Viewfinder: status === 'ready' ? barcodeCamera?.Viewfinder : undefined,
    onFailure: () => setStatus('absent'),
  };
}
