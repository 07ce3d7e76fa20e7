import {useEffect, useState} from 'react';
import type {Metrics} from 'react-native-safe-area-context';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {deviceLocale} from './src/api/locale';
import {deviceStorage} from './src/api/storage';
import {Shell} from './src/screens/Shell';
import type {Store} from './src/store/createStore';
import {openStore} from './src/store/createStore';

export const openDeviceStore = () => openStore(deviceStorage, deviceLocale());

/** Given the window's metrics, it draws Home without waiting for them to be measured. */
export const OpenedApp = ({store, metrics}: {store: Store; metrics: Metrics | null}) => (
  <SafeAreaProvider initialMetrics={metrics}>
    <Provider store={store}>
      <Shell />
    </Provider>
  </SafeAreaProvider>
);

export default function App() {
  const [store, setStore] = useState<Store>();
  useEffect(() => {
    void openDeviceStore().then(setStore);
  }, []);
  return store && <OpenedApp store={store} metrics={initialWindowMetrics} />;
}
