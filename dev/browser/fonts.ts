import regular from '@expo-google-fonts/zen-maru-gothic/500Medium/ZenMaruGothic_500Medium.ttf';
import bold from '@expo-google-fonts/zen-maru-gothic/700Bold/ZenMaruGothic_700Bold.ttf';
import icons from 'lucide-static/font/lucide.ttf';
import { fontFamily } from '../../src/ui/theme/tokens';
import { urlOf } from './asset-url';

function loadFont(family: string, asset: number, descriptors?: FontFaceDescriptors) {
  const face = new FontFace(family, `url("${urlOf(asset)}")`, descriptors);
  document.fonts.add(face);
  return face.load();
}

/** Stands in for the fonts that app.json builds into a phone's app. One that fails keeps no diary shut. */
export const loadFonts = () =>
  Promise.allSettled([
    loadFont(fontFamily.regular, regular),
    loadFont(fontFamily.bold, bold, { weight: 'bold' }),
    loadFont(fontFamily.icons, icons),
  ]);
