// In a phone's order: the native side, then React Native and Expo. The app comes after this.
import './time';
import './views';
import './native-modules';
import 'expo';
