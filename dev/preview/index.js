// NativeWind throws in development if it loads before its stylesheet is in the document.
import '../../src/styles/global.css';

import { registerRootComponent } from 'expo';

import App from '../../App';
import DateTimePicker from './standIns/DateTimePicker';
import * as files from './standIns/files';
import * as notifications from './standIns/notifications';
import PhotoViewer from './standIns/PhotoViewer';
import * as secureStore from './standIns/secureStore';
import WebView from './standIns/WebView';

// Browser tests set previewApiUrl, so one export serves a server on any port.
const apiUrl = window.previewApiUrl ?? process.env.EXPO_PUBLIC_API_URL;

const nativeModules = {
  PhotoViewer,
  DateTimePicker,
  WebView,
  files,
  notifications,
  secureStore,
};

function PreviewApp() {
  return <App apiUrl={apiUrl} nativeModules={nativeModules} />;
}

registerRootComponent(PreviewApp);
