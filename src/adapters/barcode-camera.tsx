import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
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

export const phoneBarcodeCamera: BarcodeCamera = {
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasAccess: async () => (await Camera.getCameraPermissionsAsync()).granted,
  Viewfinder,
};
