import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakePlatform } from '../fakes/createFakePlatform';

import { NumberField } from './NumberField';
import { SelectField } from './SelectField';

const RESPONSE_OPTIONS = [
  { value: 'success', label: '200' },
  { value: 'rateLimited', label: '429' },
  { value: 'unavailable', label: '503' },
] as const;

function FakeServerControls({ platform: { placeLookup } }: { platform: FakePlatform }): ReactNode {
  const { status, queries } = useStore(placeLookup.store);
  return (
    <>
      <SelectField
        label="Response"
        value={status}
        options={RESPONSE_OPTIONS}
        onChange={(value) => placeLookup.store.setState({ status: value })}
      />
      <NumberField
        label="Latency (ms)"
        initialValue={0}
        onChange={(latencyMs) => placeLookup.store.setState({ latencyMs })}
      />
      <p>Requests: {queries.length}</p>
    </>
  );
}

export function PlaceControls({ platform }: { platform: FakePlatform }): ReactNode {
  const placeApiUrl = process.env.EXPO_PUBLIC_PLACE_API_URL;
  return (
    <details>
      <summary>Place server</summary>
      {placeApiUrl ? <p>Using the server at {placeApiUrl}</p> : <FakeServerControls platform={platform} />}
    </details>
  );
}
