import {
  createAutoResponseService,
  type AutoResponseService,
} from '../../features/auto-response/createAutoResponseService';
import { createDockEventLog, type DockEventLog } from '../../features/dock-mode/createDockEventLog';
import { createDockModeService, type DockModeService } from '../../features/dock-mode/createDockModeService';
import { createWakeLockScheduler } from '../../features/dock-mode/createWakeLockScheduler';
import {
  createDockingActionService,
  type DockingActionService,
} from '../../features/docking/createDockingActionService';
import { createLockScreenService, type LockScreenService } from '../../features/lock-screen/createLockScreenService';
import { createDockNotificationTexts } from '../../i18n/createDockNotificationTexts';
import { DEFAULT_SMS_REPLY } from '../../i18n/defaultSmsReply';

import type { CoreDependencies } from './createCoreServices';

export interface DockModeServices {
  dockEvents: DockEventLog;
  dockMode: DockModeService;
  lockScreen: LockScreenService;
  dockingActions: DockingActionService;
  autoResponse: AutoResponseService;
}

export function createDockModeServices(dependencies: CoreDependencies): DockModeServices {
  const { i18n } = dependencies;
  // These services' timeouts must also fire while the screen is off.
  const scheduler = createWakeLockScheduler(dependencies);

  const dockEvents = createDockEventLog(dependencies);
  const notificationTexts = createDockNotificationTexts(i18n);
  const dockMode = createDockModeService({ ...dependencies, scheduler, dockEvents, notificationTexts });
  const lockScreen = createLockScreenService({ ...dependencies, dockMode });
  const dockingActions = createDockingActionService({ ...dependencies, scheduler, dockEvents, dockMode, lockScreen });
  const autoResponse = createAutoResponseService({
    ...dependencies,
    scheduler,
    dockMode,
    getDefaultReplyText: () => i18n.t(DEFAULT_SMS_REPLY),
  });

  return { dockEvents, dockMode, lockScreen, dockingActions, autoResponse };
}
