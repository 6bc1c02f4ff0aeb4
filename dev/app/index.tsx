import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '../../mobile/components/shell/AppRoot';
import { createDeviceServices } from '../../mobile/lib/platform/deviceServices';
import { getDevServerUrl } from './serverUrl';

const services = createDeviceServices(getDevServerUrl());

registerRootComponent(() => <AppRoot services={services} />);
