import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { registerRootComponent } from 'expo';
import * as notifications from 'expo-notifications';
import * as secureStore from 'expo-secure-store';
import PhotoViewer from 'react-native-image-viewing';
import { WebView } from 'react-native-webview';

import App from './App';
import { getConfiguredApiUrl } from './src/config/apiUrl';
import * as files from './src/services/deviceFiles';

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
