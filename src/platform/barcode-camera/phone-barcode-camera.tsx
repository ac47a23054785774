import { Camera, CameraView } from 'expo-camera';
import { Platform, StyleSheet } from 'react-native';
import { obtainPermission } from '../phone-permission';
import type { BarcodeCamera, ViewfinderProps } from './barcode-camera';

/**
 * A Pro iPhone's lens focuses no nearer than some 20 cm, so the code must look large from there.
 * iOS magnifies by the lens's greatest factor to this power, which makes 1.5 to 2.2 times.
 */
const ZOOM = Platform.OS === 'ios' ? 0.15 : 0;

function Viewfinder({ isTorchOn, onRead, onFailure }: ViewfinderProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      zoom={ZOOM}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] }}
      onBarcodeScanned={({ data }) => onRead(data)}
      onMountError={onFailure}
    />
  );
}

export const phoneBarcodeCamera: BarcodeCamera = {
  requestAccess: () =>
    obtainPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  hasAccess: async () => (await Camera.getCameraPermissionsAsync()).granted,
  Viewfinder,
};
