import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { MAX_VOLUME_INDEX } from '../fakes/createFakeAudioOutput';
import type { FakePlatform } from '../fakes/createFakePlatform';

import { Checkbox } from './Checkbox';

const AUDIO_SWITCHES = [
  { key: 'isMuted', label: 'Muted' },
  { key: 'isSpeakerOn', label: 'Speaker on' },
  { key: 'isSpeakerLocked', label: 'Refuse speaker changes' },
  { key: 'isHeadsetConnected', label: 'Headset connected' },
] as const;

const TRACKS = [
  { packageName: 'com.example.music', title: 'Moonlight Sonata', artist: 'Beethoven' },
  { packageName: 'com.example.audiobooks', title: 'Around the World in Eighty Days', artist: 'Jules Verne' },
];

export function MediaControls({ platform }: { platform: FakePlatform }): ReactNode {
  const { audioOutput, mediaPlayers, pressFeedback } = platform;
  const audioState = useStore(audioOutput.store);
  const { sessions, sentKeys } = useStore(mediaPlayers.store);
  const { clickCount, vibrationCount } = useStore(pressFeedback.store);

  return (
    <details>
      <summary>Media and sound</summary>
      {TRACKS.map((track) => (
        <Checkbox
          key={track.packageName}
          label={`Play ${track.artist}`}
          isChecked={sessions.some((session) => session.packageName === track.packageName && session.isPlaying)}
          onChange={(isPlaying) => mediaPlayers.updateSession(track.packageName, { ...track, isPlaying })}
        />
      ))}
      {AUDIO_SWITCHES.map(({ key, label }) => (
        <Checkbox
          key={key}
          label={label}
          isChecked={audioState[key]}
          onChange={(isChecked) => audioOutput.store.setState({ [key]: isChecked })}
        />
      ))}
      <output>
        Volume {audioState.volumeIndex}/{MAX_VOLUME_INDEX}, last key: {sentKeys.at(-1) ?? 'none'}, clicks: {clickCount},
        vibrations: {vibrationCount}
      </output>
    </details>
  );
}
