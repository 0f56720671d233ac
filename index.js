import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { registerRootComponent } from 'expo';
import * as notifications from 'expo-notifications';
import * as secureStore from 'expo-secure-store';
import PhotoViewer from 'react-native-image-viewing';
import { WebView } from 'react-native-webview';

import App from './App';
import { getConfiguredApiUrl } from './src/config/apiUrl';
import * as files from './src/services/deviceFiles';
import { watchUnhandledRejections } from './src/services/uncaughtErrors';

// Hermes has one rejection tracker. In development React Native uses it to show the error.
if (!__DEV__) watchUnhandledRejections(globalThis.HermesInternal);

const apiUrl = getConfiguredApiUrl();

const nativeModules = {
  DateTimePicker,
  DateTimePickerAndroid,
  PhotoViewer,
  WebView,
  files,
  notifications,
  secureStore,
};

function PhoneApp() {
  return <App apiUrl={apiUrl} nativeModules={nativeModules} />;
}

registerRootComponent(PhoneApp);
