import type { DockModeService } from '../dock-mode/createDockModeService';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import type { PermissionService } from '../permissions/createPermissionService';
import { runWhile } from '../state/runWhile';
import type { StorageService } from '../storage/createStorageService';

import { AUTO_RESPONSE_PERMISSIONS, type AutoResponseName } from './AutoResponse';
import { createReplyLimiter } from './createReplyLimiter';
import { startAutoAnswer, type AutoAnswerDependencies } from './startAutoAnswer';
import { startSmsReplies, type SmsReplyDependencies } from './startSmsReplies';

/** Answers calls and replies to SMS in dock mode. At any other time it listens to neither. */
export interface AutoResponseService {
  loadState: () => Promise<void>;
  startService: () => void;
}

interface Dependencies extends AutoAnswerDependencies, SmsReplyDependencies {
  dockMode: DockModeService;
  lifecycle: LifecycleService;
  permissions: PermissionService;
  storage: StorageService;
}

export function createAutoResponseService(dependencies: Dependencies): AutoResponseService {
  const { dockMode, errors, lifecycle, permissions, settings, storage } = dependencies;
  const replyLimiter = createReplyLimiter(storage);

  function isEnabled(name: AutoResponseName): boolean {
    return settings.store.getState()[name] && permissions.isGranted(AUTO_RESPONSE_PERMISSIONS[name]);
  }

  /** Excludes the grace period at the end of dock mode, when the phone may already have left the car. */
  function shouldAnswerCalls(): boolean {
    return dockMode.store.getState().isHeld && isEnabled('autoAnswer');
  }

  function shouldReplyToSms(): boolean {
    return dockMode.store.getState().isActive && isEnabled('smsReply');
  }

  function deleteExpiredRecords(): void {
    void errors.runGuarded(replyLimiter.deleteExpiredRecords);
  }

  function startService(): void {
    const stores = [dockMode.store, permissions.store, settings.store];
    runWhile(stores, shouldAnswerCalls, () => startAutoAnswer(dependencies));
    runWhile(stores, shouldReplyToSms, () => startSmsReplies(dependencies, replyLimiter));

    // Driven by events, because no timer may run in the background outside dock mode.
    deleteExpiredRecords();
    dockMode.store.subscribe(deleteExpiredRecords);
    lifecycle.addResumeListener(deleteExpiredRecords);
  }

  return { loadState: replyLimiter.loadState, startService };
}
