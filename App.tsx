import {useEffect, useState} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {deviceLocale} from './src/api/locale';
import {deviceStorage} from './src/api/storage';
import {Shell} from './src/screens/Shell';
import type {Store} from './src/store/createStore';
import {openStore} from './src/store/createStore';

export default function App() {
  const [store, setStore] = useState<Store>();
  useEffect(() => {
    void openStore(deviceStorage, deviceLocale()).then(setStore);
  }, []);

  return (
    <SafeAreaProvider>
      {store && (
        <Provider store={store}>
          <Shell />
        </Provider>
      )}
    </SafeAreaProvider>
  );
}
