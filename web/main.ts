import {flushSync} from 'react-dom';
import {AppRegistry} from 'react-native';
import {openDeviceStore, OpenedApp} from '../App';
import {name} from '../app.json';

const metrics = {
  frame: {x: 0, y: 0, width: innerWidth, height: innerHeight},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

// Once Home shows, the app must work offline. So it waits for the scripts still on their way.
const arrivals = Array.from(
  document.querySelectorAll('link[rel=modulepreload]'),
  link => new Promise(done => ['load', 'error'].forEach(end => link.addEventListener(end, done))),
);

AppRegistry.registerComponent(name, () => OpenedApp);
void Promise.all([openDeviceStore(), ...arrivals]).then(([store]) =>
  // At once, or the browser would first paint an empty page.
  flushSync(() =>
    AppRegistry.runApplication(name, {
      rootTag: document.getElementById('root'),
      initialProps: {store, metrics},
    }),
  ),
);
