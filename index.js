import { registerRootComponent } from 'expo';

import { App } from './app/App';
import { getApiUrl } from './config/apiUrl';
import { createServices } from './services/createServices';
import { createDevice } from './services/device/createDevice';

const services = createServices({ apiUrl: getApiUrl(), device: createDevice() });

registerRootComponent(() => <App services={services} />);
