import { mediaModule, type NativeMediaSession } from '../../modules/car-dock/src/MediaModule';
import type { MediaPlayers, MediaSession } from '../platform/MediaPlayers';

/** The `PlaybackState` constants of an inactive player. In all other states it is playing or about to. */
const INACTIVE_STATES = { none: 0, stopped: 1, paused: 2, error: 7 };

function normalizeText(text: string | null): string | null {
  return text?.trim() || null;
}

function convertSession({ playbackState, title, artist, ...session }: NativeMediaSession): MediaSession {
  return {
    ...session,
    title: normalizeText(title),
    artist: normalizeText(artist),
    isPlaying: !Object.values(INACTIVE_STATES).includes(playbackState),
  };
}

export function createAndroidMediaPlayers(): MediaPlayers {
  return {
    sendMediaKey: (key, packageName) => mediaModule.sendMediaKey(key, packageName),

    listSessions: async () => (await mediaModule.listSessions()).map(convertSession),

    subscribeToSessionChanges(listener) {
      const subscription = mediaModule.addListener('onSessionChange', () => listener());
      return () => subscription.remove();
    },
  };
}
