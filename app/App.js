import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { watchConnection } from './src/api/connection';
import { Providers } from './src/components/Providers';
import { EmptyState } from './src/components/EmptyState';
import { SERVER_PROBLEM } from './src/config/server';
import { Gate } from './src/navigation/Gate';
import { createStore } from './src/store/createStore';
import { keepOnDevice } from './src/store/keepOnDevice';

const store = createStore();

function ConnectedApp() {
  useEffect(() => watchConnection(store), []);
  useEffect(() => void keepOnDevice(store), []);
  return <Gate />;
}

export default function App() {
  return (
    <Providers store={store}>
      <StatusBar style="dark" />
      {SERVER_PROBLEM ? (
        <EmptyState
          icon="lock-alert-outline"
          title="This build can't connect"
          message={SERVER_PROBLEM}
          fill
        />
      ) : (
        <ConnectedApp />
      )}
    </Providers>
  );
}
