import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createServices } from '../src/services/createServices';
import { startServices } from '../src/services/startServices';

import { createPreviewPlatform } from './createPreviewPlatform';
import { Simulator } from './simulator/Simulator';
import { suppressStaleClicks } from './suppressStaleClicks';

async function startPreview(): Promise<void> {
  const platform = await createPreviewPlatform();
  const services = createServices(platform);
  await startServices(services);

  // For browser tests and the DevTools console.
  Object.assign(window, { preview: { platform, services } });

  suppressStaleClicks();
  registerRootComponent(() => (
    <Simulator platform={platform}>
      <App services={services} />
    </Simulator>
  ));
}

void startPreview();
