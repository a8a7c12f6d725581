import { hasFields, isOneOf } from '../storage/typeGuards';

/** The triggers that hold dock mode for as long as they are present. */
export const TRIGGERS = ['power', 'bluetooth', 'magnet'] as const;

/** The conditions that end dock mode once they have lasted long enough. */
export const TIMEOUT_CAUSES = ['triggerTimeout', 'powerTimeout', 'screenTimeout', 'restartTimeout'] as const;

const USER_START_CAUSES = ['manualStart', 'appStart'] as const;
const USER_END_CAUSES = ['exit', 'manualStop'] as const;
const START_CAUSES = [...TRIGGERS, ...USER_START_CAUSES];
const LOSS_CAUSES = TRIGGERS.map((trigger) => `${trigger}Loss` as const);

export type Trigger = (typeof TRIGGERS)[number];
export type TimeoutCause = (typeof TIMEOUT_CAUSES)[number];
export type UserStartCause = (typeof USER_START_CAUSES)[number];
export type UserEndCause = (typeof USER_END_CAUSES)[number];
export type StartCause = Trigger | UserStartCause;

/** An input of dock mode and its effect. */
export type DockEvent =
  | { cause: StartCause; outcome: 'started' | 'continued' | 'ignored' }
  | { cause: `${Trigger}Loss`; outcome: 'ending' | 'continued' | 'ignored' }
  | { cause: UserEndCause | TimeoutCause; outcome: 'ended' }
  | { cause: 'openFailure'; outcome: 'notified' | 'notNotified' };

export const isTrigger = isOneOf(TRIGGERS);
export const isStartCause = isOneOf(START_CAUSES);

const hasEventFields = hasFields<Pick<DockEvent, 'cause' | 'outcome'>>({
  cause: isOneOf([...START_CAUSES, ...LOSS_CAUSES, ...USER_END_CAUSES, ...TIMEOUT_CAUSES, 'openFailure']),
  outcome: isOneOf(['started', 'continued', 'ignored', 'ending', 'ended', 'notified', 'notNotified']),
});

/** Checks `cause` and `outcome` separately, not their combination. */
export function isDockEvent(value: unknown): value is DockEvent {
  return hasEventFields(value);
}
