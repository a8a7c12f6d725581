import { registerRootComponent } from 'expo';

import { createHttpPlaceLookup } from '../src/adapters/createHttpPlaceLookup';
import { App } from '../src/App';
import { createServices } from '../src/services/createServices';
import { startServices } from '../src/services/startServices';

import { createBrowserDocumentExchange } from './createBrowserDocumentExchange';
import { createPreviewPlatform } from './createPreviewPlatform';
import { Simulator } from './simulator/Simulator';
import { suppressStaleClicks } from './suppressStaleClicks';

async function startPreview(): Promise<void> {
  const platform = await createPreviewPlatform();
  const placeApiUrl = process.env.EXPO_PUBLIC_PLACE_API_URL;
  const placeLookup = placeApiUrl ? createHttpPlaceLookup(placeApiUrl) : platform.placeLookup;
  const services = createServices({ ...platform, placeLookup, documentExchange: createBrowserDocumentExchange() });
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
