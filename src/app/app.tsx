import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DefaultLook } from '../features/appearance/looks';
import type { Services } from '../platform/services';
import { ServicesContext } from '../queries/device/services-context';
import { createQueryClient } from '../queries/live/query-client';
import { DoubleTapGuard } from '../ui/controls/double-taps';
import { LargeTextProvider } from '../ui/layout/large-text';
import { StartUp } from './start-up';
import { ZoneFollower } from './zone-follower';

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);

  return (
    <ServicesContext value={services}>
      <ZoneFollower />
      <QueryClientProvider client={queryClient}>
        <DefaultLook>
          <GestureHandlerRootView>
            {/* Without the metrics, a phone would not open the diary before its first layout. */}
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <LargeTextProvider>
                  <DoubleTapGuard>
                    <StartUp />
                  </DoubleTapGuard>
                </LargeTextProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </DefaultLook>
      </QueryClientProvider>
    </ServicesContext>
  );
}
