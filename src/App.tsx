import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DefaultLook } from './features/appearance/looks';
import { ZoneFollower } from './features/time-zone/zone-follower';
import type { Services } from './services';
import { StartUp } from './start-up';
import { createQueryClient } from './state/query-client';
import { ServicesContext } from './state/services-context';
import { LargeTextProvider } from './ui/large-text';

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);

  return (
    <ServicesContext value={services}>
      <ZoneFollower />
      <QueryClientProvider client={queryClient}>
        <DefaultLook>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <LargeTextProvider>
                  <StartUp />
                </LargeTextProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </DefaultLook>
      </QueryClientProvider>
    </ServicesContext>
  );
}
