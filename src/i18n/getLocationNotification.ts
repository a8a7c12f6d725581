import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { LocationNotification } from '../platform/LocationSession';

export function getLocationNotification(i18n: I18n): LocationNotification {
  return {
    title: i18n.t(msg`Measuring your speed`),
    body: i18n.t(msg`For the trip and the speed alert, until dock mode ends.`),
  };
}
