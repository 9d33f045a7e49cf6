import once from 'lodash/once';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {Root} from './src/navigation/Root';
import {dark, light, PaletteContext} from './src/theme';
import {openStore} from './store';

/** One store outlives the screens: Android may close those while the queue's service runs on. */
const theStore = once(openStore);

export function App() {
  const {store, persistor} = theStore();
  const colors = useColorScheme() === 'dark' ? dark : light;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider
        initialMetrics={initialWindowMetrics}
        style={{backgroundColor: colors.page}}>
        <StatusBar
          barStyle={colors.isDark ? 'light-content' : 'dark-content'}
        />
        <PaletteContext value={colors}>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <Root />
            </PersistGate>
          </Provider>
        </PaletteContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
