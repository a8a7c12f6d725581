import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PlaceResult } from '../../src/platform/PlaceLookup';
import type { FakePlatform } from '../fakes/createFakePlatform';

import { NumberField } from './NumberField';

function FakeServerControls({ platform: { placeLookup } }: { platform: FakePlatform }): ReactNode {
  const { status, queries } = useStore(placeLookup.store);
  return (
    <>
      <label>
        Response
        <select
          value={status}
          onChange={(event) => placeLookup.store.setState({ status: event.target.value as PlaceResult['status'] })}
        >
          <option value="success">200</option>
          <option value="rateLimited">429</option>
          <option value="unavailable">503</option>
        </select>
      </label>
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
