import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { paperTheme } from '../styles/theme';
import { Flash } from './Flash';

export function Providers({ store, children }) {
  return (
    <StoreProvider store={store}>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
        <Flash />
      </SafeAreaProvider>
    </StoreProvider>
  );
}
