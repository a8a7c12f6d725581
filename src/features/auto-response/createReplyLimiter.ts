import { isNumber } from 'es-toolkit/predicate';
import { shallow } from 'zustand/vanilla/shallow';

import { createDeviceValue } from '../storage/createDeviceValue';
import type { StorageService } from '../storage/createStorageService';
import { isRecordOf } from '../storage/typeGuards';

const REPLY_INTERVAL_MS = 10 * 60_000;

/** The wall-clock time in milliseconds of the last reply, by E.164 phone number. */
type ReplyTimes = Record<string, number>;

/** Allows one reply to each phone number in `REPLY_INTERVAL_MS`, also across restarts. */
export interface ReplyLimiter {
  loadState: () => Promise<void>;
  deleteExpiredRecords: () => Promise<void>;
  /** Stores a reply to `phoneNumber`. Resolves to false if the limit forbids it or it could not be stored. */
  reserveReply: (phoneNumber: string) => Promise<boolean>;
}

/** A time after `nowMs` means that the clock was set back. It is reset to `nowMs`, so that it still expires. */
function getUnexpiredTimes(replyTimes: ReplyTimes, nowMs: number): ReplyTimes {
  return Object.fromEntries(
    Object.entries(replyTimes)
      .filter(([, repliedAtMs]) => nowMs - repliedAtMs < REPLY_INTERVAL_MS)
      .map(([phoneNumber, repliedAtMs]) => [phoneNumber, Math.min(repliedAtMs, nowMs)]),
  );
}

export function createReplyLimiter(storage: StorageService): ReplyLimiter {
  const records = createDeviceValue(storage, 'smsReplyTimes', {}, isRecordOf(isNumber));

  async function deleteExpiredRecords(): Promise<void> {
    const storedTimes = records.store.getState();
    if (!shallow(storedTimes, getUnexpiredTimes(storedTimes, Date.now()))) {
      await records.updateValue((replyTimes) => getUnexpiredTimes(replyTimes, Date.now()));
    }
  }

  async function reserveReply(phoneNumber: string): Promise<boolean> {
    let isAllowed = false;
    // Checked inside the serialized write, so that only one of two simultaneous messages is allowed.
    const isCommitted = await records.updateValue((replyTimes) => {
      const unexpiredTimes = getUnexpiredTimes(replyTimes, Date.now());
      isAllowed = !(phoneNumber in unexpiredTimes);
      return isAllowed ? { ...unexpiredTimes, [phoneNumber]: Date.now() } : unexpiredTimes;
    });
    return isCommitted && isAllowed;
  }

  return { loadState: records.loadValue, deleteExpiredRecords, reserveReply };
}
