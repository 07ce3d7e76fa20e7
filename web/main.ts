// First, so that the fetches overlap the setting up of everything else.
import './fetchLater';
import {AppRegistry} from 'react-native';
import App from '../App';
import {name} from '../app.json';
import {fetched} from './fetchLater';

AppRegistry.registerComponent(name, () => App);
// Once Home shows, the app must work offline.
void fetched.then(() =>
  AppRegistry.runApplication(name, {rootTag: document.getElementById('root')}),
);
