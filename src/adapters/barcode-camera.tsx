import { Camera, CameraView } from 'expo-camera';
import { AppState, Linking, StyleSheet } from 'react-native';
import type { BarcodeCamera, ViewfinderProps } from '../services/barcode-camera';

function Viewfinder({ isTorchOn, onRead, onFailure }: ViewfinderProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] }}
      onBarcodeScanned={({ data }) => onRead(data)}
      onMountError={onFailure}
    />
  );
}

const returnToApp = () =>
  new Promise<void>((resolve) => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;

      listener.remove();
      resolve();
    });
  });

export const phoneBarcodeCamera: BarcodeCamera = {
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  visitSettings: () => Linking.openSettings().then(returnToApp),
  Viewfinder,
};
