import { read, type Projects } from './project';

/** iOS 27 ends an app at launch unless a scene, rather than the app's delegate, makes its window. */
export function* sceneFaults({ ios }: Projects) {
  const appDelegate = read(ios, 'AppDelegate.swift');

  if (!/UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s.test(read(ios, 'Info.plist'))) {
    yield 'Info.plist has no scene manifest that names Expo’s scene delegate';
  }
  if (
    !appDelegate.includes('ExpoReactNativeFactoryProvider') ||
    appDelegate.includes('UIWindow(')
  ) {
    yield 'AppDelegate.swift does not leave the window to the scene';
  }
}
