/** The triggers that hold dock mode for as long as they are present. */
export const TRIGGERS = ['power', 'bluetooth', 'magnet'] as const;

export type Trigger = (typeof TRIGGERS)[number];

/** The starts that no trigger holds. */
const USER_START_CAUSES = ['manualStart', 'appStart'] as const;

export type UserStartCause = (typeof USER_START_CAUSES)[number];

export const START_CAUSES = [...TRIGGERS, ...USER_START_CAUSES];

export type StartCause = Trigger | UserStartCause;

export type UserEndCause = 'exit' | 'manualStop';

/** The conditions that end dock mode once they have lasted long enough. */
export const TIMEOUT_CAUSES = ['triggerTimeout', 'powerTimeout', 'screenTimeout', 'restartTimeout'] as const;

export type TimeoutCause = (typeof TIMEOUT_CAUSES)[number];

/** Something that happened, and what came of it for dock mode. */
export type DockEvent =
  | { cause: StartCause; outcome: 'started' | 'continued' | 'ignored' }
  | { cause: `${Trigger}Loss`; outcome: 'ending' | 'continued' | 'ignored' }
  | { cause: UserEndCause | TimeoutCause; outcome: 'ended' }
  | { cause: 'openFailure'; outcome: 'notified' | 'notNotified' };
