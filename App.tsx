import {useEffect, useState} from 'react';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {deviceLocale} from './src/api/locale';
import {deviceStorage} from './src/api/storage';
import {Shell} from './src/screens/Shell';
import type {Store} from './src/store/createStore';
import {openStore} from './src/store/createStore';

export const openDeviceStore = () => openStore(deviceStorage, deviceLocale());

export const OpenedApp = ({store}: {store: Store}) => (
  <Provider store={store}>
    <Shell />
  </Provider>
);

export default function App() {
  const [store, setStore] = useState<Store>();
  useEffect(() => {
    void openDeviceStore().then(setStore);
  }, []);
  return (
    store && (
      // Given the window's metrics, it draws Home without waiting for them to be measured.
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <OpenedApp store={store} />
      </SafeAreaProvider>
    )
  );
}
