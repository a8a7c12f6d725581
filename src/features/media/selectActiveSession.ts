import type { MediaSession } from '../../platform/MediaPlayers';

/**
 * Returns the session that is playing, or else the one that played last. `sessions` is in Android's order of priority,
 * and `lastPlayedPackageName` is the player last seen playing. Null leaves the choice of the player to Android.
 */
export function selectActiveSession(
  sessions: readonly MediaSession[],
  lastPlayedPackageName: string | null,
): MediaSession | null {
  const playingSession = sessions.find((session) => session.isPlaying);
  if (playingSession) {
    return playingSession;
  }
  if (lastPlayedPackageName === null) {
    return sessions[0] ?? null;
  }
  const lastPlayedSession = sessions.find((session) => session.packageName === lastPlayedPackageName);
  if (!lastPlayedSession) {
    // A system media event can restart a player whose session has ended.
    return null;
  }
  // A session with a higher priority and a later update has played while no listener was running.
  const higherPrioritySessions = sessions.slice(0, sessions.indexOf(lastPlayedSession));
  const newerSession = higherPrioritySessions.find((session) => session.updatedAtMs > lastPlayedSession.updatedAtMs);
  return newerSession ?? lastPlayedSession;
}
