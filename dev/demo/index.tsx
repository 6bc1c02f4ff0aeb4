import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '../../mobile/components/shell/AppRoot';
import { createDeviceServices } from '../../mobile/lib/platform/deviceServices';
import { getDevServerUrl } from '../app/serverUrl';
import { createDemoStorage } from './demoStorage';

const deviceServices = createDeviceServices(getDevServerUrl());
const services = { ...deviceServices, storage: createDemoStorage(deviceServices.storage) };

registerRootComponent(() => <AppRoot services={services} />);
