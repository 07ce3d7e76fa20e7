import type {ComponentProps} from 'react';
import {flushSync} from 'react-dom';
import {AppRegistry} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {openDeviceStore, OpenedApp} from '../App';
import {name} from '../app.json';

// A browser keeps the page clear of its bars, so there is nothing to measure.
const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

const BrowserApp = (props: ComponentProps<typeof OpenedApp>) => (
  <SafeAreaInsetsContext value={NO_INSETS}>
    <OpenedApp {...props} />
  </SafeAreaInsetsContext>
);

// Once Home shows, the app must work offline. So it waits for the scripts still on their way.
const arrivals = Array.from(
  document.querySelectorAll('link[rel=modulepreload]'),
  link => new Promise(done => ['load', 'error'].forEach(end => link.addEventListener(end, done))),
);

AppRegistry.registerComponent(name, () => BrowserApp);
void Promise.all([openDeviceStore(), ...arrivals]).then(([store]) =>
  // At once, or the browser would first paint an empty page.
  flushSync(() =>
    AppRegistry.runApplication(name, {
      rootTag: document.getElementById('root'),
      initialProps: {store},
    }),
  ),
);
