import { alertToneModule } from '../../modules/car-dock/src/AlertToneModule';
import type { AlertTone } from '../platform/AlertTone';

export function createAndroidAlertTone(): AlertTone {
  return { playTone: () => alertToneModule.playTone() };
}
