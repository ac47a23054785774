import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from './services';
import { StartUp } from './start-up';
import { createQueryClient } from './state/query-client';
import { ServicesContext } from './state/services-context';
import { ThemeContext } from './ui/theme/theme-context';
import { darkTheme, lightTheme } from './ui/theme/themes';

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ThemeContext value={theme}>
          <GestureHandlerRootView>
            <SafeAreaProvider style={{ backgroundColor: theme.colors.page }}>
              <StatusBar style={theme.isDark ? 'light' : 'dark'} />
              <KeyboardProvider>
                <StartUp />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
