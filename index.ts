import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createAndroidPlatform } from './src/adapters/createAndroidPlatform';
import { makeUncaughtErrorsNonFatal } from './src/adapters/makeUncaughtErrorsNonFatal';
import { App } from './src/App';
import { createServices } from './src/services/createServices';
import { startServices } from './src/services/startServices';

const services = createServices(createAndroidPlatform());
void startServices(services);

registerRootComponent(() => createElement(App, { services }));

// Last, because an error above leaves no screen worth keeping.
makeUncaughtErrorsNonFatal();
