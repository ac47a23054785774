import { ZenMaruGothic_500Medium } from '@expo-google-fonts/zen-maru-gothic/500Medium';
import { ZenMaruGothic_700Bold } from '@expo-google-fonts/zen-maru-gothic/700Bold';
import { useFonts } from 'expo-font';
import lucide from 'lucide-static/font/lucide.ttf';
import { fontFamily } from './tokens';

/** True once text can be drawn. A font that fails to load must not keep the diary shut. */
export function useFontsSettled(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamily.regular]: ZenMaruGothic_500Medium,
    [fontFamily.bold]: ZenMaruGothic_700Bold,
    [fontFamily.icons]: lucide,
  });
  return isLoaded || error !== null;
}
