import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Navigation } from './src/navigation/Navigation';
import { CrashScreen } from './src/screens/CrashScreen';
import { ServicesContext } from './src/services/context';
import { THEMES } from './src/theme/libraryThemes';
import { ColoursContext } from './src/theme/useColours';

/**
 * `services` is all that the app knows of the device and the server. Each entry hands in its own,
 * and makes the one `store`, since Android can mount this again without restarting JavaScript.
 */
export function App({ services, store }) {
  const { colours, paper, navigation } = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colours.ground }}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <Provider store={store}>
          <ColoursContext value={colours}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <PaperProvider theme={paper}>
                  <ErrorBoundary FallbackComponent={CrashScreen} onError={services.hideSplash}>
                    <Navigation theme={navigation} />
                  </ErrorBoundary>
                </PaperProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </ColoursContext>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
