import { createStore } from 'zustand/vanilla';

import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { ReadonlyStore } from '../state/ReadonlyStore';

import type { Notice } from './Notice';

const NOTICE_DURATION_MS = 4_000;
const ACTION_NOTICE_DURATION_MS = 10_000;

interface NoticeState {
  notice: Notice | null;
}

export interface NoticeService {
  store: ReadonlyStore<NoticeState>;
  /** Replaces the current notice. */
  showNotice: (notice: Notice) => void;
  dismissNotice: () => void;
  runNoticeAction: () => void;
}

export function createNoticeService({ scheduler }: { scheduler: Scheduler }): NoticeService {
  const store = createStore<NoticeState>(() => ({ notice: null }));
  let cancelExpiry: CancelTimeout | undefined;

  /** Returns the notice that was replaced. */
  function replaceNotice(notice: Notice | null): Notice | null {
    const previousNotice = store.getState().notice;
    cancelExpiry?.();
    if (notice) {
      const durationMs = notice.onAction ? ACTION_NOTICE_DURATION_MS : NOTICE_DURATION_MS;
      cancelExpiry = scheduler.scheduleTimeout(dismissNotice, durationMs);
    }
    store.setState({ notice });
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

  return { store, showNotice, dismissNotice, runNoticeAction };
}
