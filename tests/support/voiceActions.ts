import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { FakePlatform } from '../../dev/fakes/createFakePlatform';

import { advanceTime } from './renderApp';

async function swipeVertically(translationY: number) {
  await act(() =>
    fireGestureHandler(getByGestureTestId('vertical-swipe'), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY },
    ]),
  );
  await advanceTime(0);
}

export async function swipeDown() {
  await swipeVertically(120);
}

export async function swipeUp() {
  await swipeVertically(-120);
}

export async function sayPhrase(platform: FakePlatform, phrase: string) {
  await act(() => platform.speechRecognizer.emitFinal(phrase));
}
