import type { IntentLauncher } from '../../platform/IntentLauncher';
import type { NoticeService } from '../notices/createNoticeService';

import { buildGeoUri, buildGuidanceUri } from './destinationUris';
import { parseDestination } from './parseDestination';

interface Dependencies {
  intentLauncher: IntentLauncher;
  notices: NoticeService;
}

/** Opens `text`, an address or coordinates, in the phone's default navigation app. */
export async function openDestination(text: string, { intentLauncher, notices }: Dependencies): Promise<void> {
  const destination = parseDestination(text);
  if (!destination) {
    notices.showNotice({ code: 'destinationInvalid' });
    return;
  }
  const geoUri = buildGeoUri(destination);
  const packageName = await intentLauncher.resolveUriHandler(geoUri);
  const guidanceUri = buildGuidanceUri(destination, packageName);
  const hasStartedGuidance = guidanceUri !== null && (await intentLauncher.openUri(guidanceUri, packageName));
  const isOpened = hasStartedGuidance || (await intentLauncher.openUri(geoUri, null));
  if (!isOpened) {
    notices.showNotice({ code: 'navigationAppMissing' });
  }
}
