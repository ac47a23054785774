import { useEffect, useState } from 'react';
import { useServices } from './services-context';

type CameraStatus = 'asking' | 'ready' | 'denied' | 'absent';

/** Asks for the camera as the calling component appears, and again after a visit to the settings. */
export function useBarcodeCamera() {
  const { barcodeCamera } = useServices();
  const [status, setStatus] = useState<CameraStatus>(barcodeCamera ? 'asking' : 'absent');
  const [settingsVisits, setSettingsVisits] = useState(0);
  const onFailure = () => setStatus('absent');

  useEffect(() => {
    barcodeCamera?.requestAccess().then(
      (isGranted) => setStatus(isGranted ? 'ready' : 'denied'),
      () => setStatus('absent'),
    );
  }, [barcodeCamera, settingsVisits]);

  return {
    status,
    Viewfinder: status === 'ready' ? barcodeCamera?.Viewfinder : undefined,
    onFailure,
    visitSettings: () =>
      barcodeCamera?.visitSettings().then(() => setSettingsVisits(settingsVisits + 1), onFailure),
  };
}
