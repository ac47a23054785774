import { version } from 'react-native-reanimated/package.json';

/** Expo's own choice is older, and `expo install` would bring it back. */
const OLDEST_SOUND = '4.5.5';

export function* reanimatedFaults() {
  if (version.localeCompare(OLDEST_SOUND, 'en', { numeric: true }) < 0) {
    yield `Reanimated ${version} lets a finished animation jump back. Install ${OLDEST_SOUND} or later`;
  }
}
