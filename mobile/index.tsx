import { registerRootComponent } from 'expo';
import { AppRoot } from './components/shell/AppRoot';
import { createDeviceServices } from './lib/platform/deviceServices';
import { SERVER_URL } from './lib/platform/serverUrl';

const services = createDeviceServices(SERVER_URL);

registerRootComponent(() => <AppRoot services={services} />);
