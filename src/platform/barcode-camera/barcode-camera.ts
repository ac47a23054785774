import type { ComponentType } from 'react';

export interface ViewfinderProps {
  isTorchOn: boolean;
  /** Called over and over for as long as a code is in view. */
  onRead: (digits: string) => void;
  /** The camera could not be started. */
  onFailure: () => void;
}

export interface BarcodeCamera {
  /** Asks the user if they have not been asked yet, and tells whether the camera may be used. */
  requestAccess: () => Promise<boolean>;
  /** The same without asking. */
  hasAccess: () => Promise<boolean>;
  /** Fills its parent with the camera's picture, and reads EAN and UPC codes on the device. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
