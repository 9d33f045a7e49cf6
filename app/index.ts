import {registerRootComponent} from 'expo';
import {App} from './App';
import {registerAlertTasks} from './src/device/alerts';
import {finishSignInPopup} from './src/device/oidc';

if (!finishSignInPopup()) {
  registerAlertTasks();
  registerRootComponent(App);
}
