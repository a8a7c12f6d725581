import type { Monitor } from '../../platform/Monitor';

import type { NoticeService } from './createNoticeService';
import type { NoticeCode } from './Notice';

/** The one path for failures. A crash can cost a home app its role, so no error may stay unhandled. */
export interface ErrorReporter {
  /** Records `error` and, if `noticeCode` is given, shows that notice. */
  reportError: (error: unknown, noticeCode?: NoticeCode) => void;
  /** Never rejects: if `task` throws or rejects, reports the error and resolves to undefined. */
  runGuarded: <Result>(task: () => Result | Promise<Result>, noticeCode?: NoticeCode) => Promise<Result | undefined>;
  /** For a synchronous `task`: if it throws, reports the error and returns `fallback`. */
  runWithFallback: <Result>(task: () => Result, fallback: Result) => Result;
}

interface Dependencies {
  monitor: Monitor;
  notices: NoticeService;
}

export function createErrorReporter({ monitor, notices }: Dependencies): ErrorReporter {
  function reportError(error: unknown, noticeCode?: NoticeCode): void {
    monitor.captureError(error);
    if (noticeCode) {
      notices.showNotice({ code: noticeCode });
    }
  }

  return {
    reportError,
    async runGuarded(task, noticeCode) {
      try {
        return await task();
      } catch (error) {
        reportError(error, noticeCode);
        return undefined;
      }
    },
    runWithFallback(task, fallback) {
      try {
        return task();
      } catch (error) {
        reportError(error);
        return fallback;
      }
    },
  };
}
