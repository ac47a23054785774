import { File, Paths } from 'expo-file-system';

/** What the faked pickers offer. In place of pixels, a picture's file holds its size as JSON. */
export const cameraRoll = {
  /** Each is `{ width, height }`, or `null` if it cannot be decoded. With none, the user cancels. */
  toPick: [],
  isCameraAllowed: true,
  /** The camera saves its picture, but the app never hears of it. */
  endsApp: false,
};

let filesMade = 0;

function cached(folder, picture) {
  const file = new File(Paths.cache, folder, `${(filesMade += 1)}.jpg`);
  file.create({ intermediates: true });
  file.write(JSON.stringify(picture));
  return { uri: file.uri, ...picture };
}

// What follows stands in for expo-image-picker and expo-image-manipulator.

export const getCameraPermissionsAsync = async () => ({ granted: cameraRoll.isCameraAllowed });
export const requestCameraPermissionsAsync = jest.fn(getCameraPermissionsAsync);

export async function launchImageLibraryAsync({ selectionLimit }) {
  const pictures = cameraRoll.toPick.slice(0, selectionLimit);
  if (pictures.length === 0) return { canceled: true, assets: null };

  return { canceled: false, assets: pictures.map((picture) => cached('ImagePicker', picture)) };
}

export const launchCameraAsync = jest.fn(async () => {
  const result = await launchImageLibraryAsync({ selectionLimit: 1 });
  return cameraRoll.endsApp ? new Promise(() => undefined) : result;
});

export const SaveFormat = { JPEG: 'jpeg' };

const release = () => undefined;

const contextOf = (size) => ({
  release,
  resize: contextOf,
  async renderAsync() {
    if (!size) throw new Error('Could not load the image');
    return { ...size, release, saveAsync: async () => cached('ImageManipulator', size) };
  },
});

export const ImageManipulator = {
  manipulate: (uri) => contextOf(JSON.parse(new File(uri).textSync())),
};
