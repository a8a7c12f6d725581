import { removeNonHermesBuiltIns } from './removeNonHermesBuiltIns';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));

removeNonHermesBuiltIns();

beforeEach(() => {
  // In local time, so that tests expect the same clock text in every time zone.
  jest.useFakeTimers({ now: new Date('2027-01-08T14:05:00'), doNotFake: ['nextTick', 'queueMicrotask'] });
});
