import { microphoneModule } from '../../../modules/car-dock/src/MicrophoneModule';
import type { MicrophoneService } from '../../platform/MicrophoneService';

export function createAndroidMicrophoneService(): MicrophoneService {
  return {
    startService: ({ channelName, title, text, stopLabel }) =>
      microphoneModule.startService(channelName, title, text, stopLabel),
    stopService: () => microphoneModule.stopService(),
    subscribeToStopRequests(listener) {
      const subscription = microphoneModule.addListener('onStopRequest', () => listener());
      return () => subscription.remove();
    },
  };
}
