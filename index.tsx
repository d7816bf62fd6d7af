import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/deviceServices';

const services = createDeviceServices('upbeet.db');

registerRootComponent(() => <App services={services} />);
