import './global.css';
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { createPhoneServices } from './src/services/phone/createPhoneServices';

// Outside any component: Notifee needs its event handlers also when Android runs the app headless.
const services = createPhoneServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
