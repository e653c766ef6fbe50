import { FIREBASE_API_KEY, FIREBASE_PROJECT_ID, FIREBASE_REGION, GOOGLE_MAPS_API_KEY } from '@env';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createProductionBackend } from './src/networking/productionBackend';
import { createNativeServices } from './src/platform/native/nativeServices';

const platform = createNativeServices({ hasMapsKey: Boolean(GOOGLE_MAPS_API_KEY) });
const backend = createProductionBackend(
  { apiKey: FIREBASE_API_KEY, projectId: FIREBASE_PROJECT_ID, region: FIREBASE_REGION },
  platform,
);
const services = { ...platform, backend };

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
