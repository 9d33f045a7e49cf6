// Import first. Jest renders iOS's components, so only the alerts adapter is told that it is on Android.
const {Platform} = require('react-native');

Platform.OS = 'android';
require('../src/device/alerts').registerAlertTasks();
Platform.OS = 'ios';
