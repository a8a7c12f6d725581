import { createStore } from 'zustand/vanilla';

import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import type { ReadonlyStore } from '../state/ReadonlyStore';

import type { Notice } from './Notice';

const NOTICE_DURATION_MS = 4_000;
const ACTION_NOTICE_DURATION_MS = 10_000;

interface NoticeState {
  notice: Notice | null;
}

export interface NoticeService {
  store: ReadonlyStore<NoticeState>;
  startService: () => void;
  /** Replaces the current notice. One that is raised in the background stays until the user can see it. */
  showNotice: (notice: Notice) => void;
  dismissNotice: () => void;
  runNoticeAction: () => void;
}

interface Dependencies {
  scheduler: Scheduler;
  lifecycle: LifecycleService;
}

export function createNoticeService({ scheduler, lifecycle }: Dependencies): NoticeService {
  const store = createStore<NoticeState>(() => ({ notice: null }));
  let cancelExpiry: CancelTimeout | undefined;

  function scheduleExpiry(): void {
    const { notice } = store.getState();
    if (notice && lifecycle.isForeground()) {
      const durationMs = notice.onAction ? ACTION_NOTICE_DURATION_MS : NOTICE_DURATION_MS;
      cancelExpiry ??= scheduler.scheduleTimeout(dismissNotice, durationMs);
    }
  }

  function startService(): void {
    lifecycle.addResumeListener(scheduleExpiry);
    scheduleExpiry();
  }

  /** Returns the notice that was replaced. */
  function replaceNotice(notice: Notice | null): Notice | null {
    const previousNotice = store.getState().notice;
    cancelExpiry?.();
    cancelExpiry = undefined;
    store.setState({ notice });
    scheduleExpiry();
    return previousNotice;
  }

  function showNotice(notice: Notice): void {
    replaceNotice(notice)?.onExpire?.();
  }

  function dismissNotice(): void {
    replaceNotice(null)?.onExpire?.();
  }

  function runNoticeAction(): void {
    replaceNotice(null)?.onAction?.();
  }

  return { store, startService, showNotice, dismissNotice, runNoticeAction };
}
