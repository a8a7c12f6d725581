import type { ErrorEvent, Exception, ReactNativeOptions, StackFrame } from '@sentry/react-native';

import type { MonitorEventName } from '../../platform/Monitor';
import { getErrorCode } from '../getErrorCode';

type Log = Parameters<NonNullable<ReactNativeOptions['beforeSendLog']>>[0];

const ALLOWED_LOG_MESSAGES: Record<MonitorEventName, true> = {
  voice_error: true,
  trigger_fired: true,
  import_failed: true,
};
const REASON_CODE_PATTERN = /^[a-z][a-zA-Z_-]*$/;
const ERROR_CODE_PATTERN = /^[A-Z]+(_[A-Z]+)+$/;
const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception)$/;

function filterText(value: unknown, pattern: RegExp): string | undefined {
  return typeof value === 'string' && pattern.test(value) ? value : undefined;
}

function filterFrames(frames: StackFrame[]): StackFrame[] {
  // Sentry also parses the lines of a multi-line message as frames. Those have no position in the bundle.
  return frames
    .filter((frame) => frame.lineno !== undefined && frame.colno !== undefined)
    .map((frame) => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
}

/** Omits the message, because libraries and Android quote their input in it. */
function filterException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type: filterText(type, ERROR_TYPE_PATTERN) ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace?.frames && { frames: filterFrames(stacktrace.frames) },
  };
}

/** Copies the fields that cannot hold user data. Any other field, also one that a later SDK adds, is not sent. */
export function filterErrorEvent(event: ErrorEvent, originalError: unknown): ErrorEvent {
  const { device, os } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(filterException) },
    tags: { errorCode: filterText(getErrorCode(originalError), ERROR_CODE_PATTERN) },
    contexts: {
      device: { manufacturer: device?.manufacturer, model: device?.model },
      os: { name: os?.name, version: os?.version },
    },
  };
}

/** Returns null, which drops the log, unless its message is a `MonitorEventName`. */
export function filterLog({ level, message, attributes }: Log): Log | null {
  if (!Object.hasOwn(ALLOWED_LOG_MESSAGES, message)) {
    return null;
  }
  return {
    level,
    message,
    attributes: {
      reasonCode: filterText(attributes?.reasonCode, REASON_CODE_PATTERN),
      'sentry.release': attributes?.['sentry.release'],
      'sentry.environment': attributes?.['sentry.environment'],
    },
  };
}
