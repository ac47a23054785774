import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { OverlayHost } from '../../ui/overlays/overlay-host';
import { RecoveryScreen } from './recovery-screen';

const Stack = createNativeStackNavigator<{ Recovery: undefined }>();

/** Sheets and dialogs need a navigator, and the app's own needs a diary. */
export function RecoveryStack() {
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
      >
        <Stack.Screen name="Recovery" component={RecoveryScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
