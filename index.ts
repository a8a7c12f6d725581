import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createAndroidPlatform } from './src/adapters/createAndroidPlatform';
import { App } from './src/App';
import { createServices } from './src/services/createServices';
import { startServices } from './src/services/startServices';

const services = createServices(createAndroidPlatform());
void startServices(services);

registerRootComponent(() => createElement(App, { services }));
