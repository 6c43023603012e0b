import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

afterEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 0],
  [{ granted: false, canAskAgain: false }, 0],
  [{ granted: false, canAskAgain: true }, 1],
])('with the permission %j, the prompt is requested %i times', async (permission, requestCount) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  await location.requestPermission();

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(requestCount);
});

test.each([
  [2000, 2000],
  [-1, null],
  [null, null],
])('an accuracy of %p is reported as %p', async (accuracy, accuracyM) => {
  const coords = { latitude: 30, longitude: 31, accuracy };
  Location.getCurrentPositionAsync.mockResolvedValue({ coords });

  expect(await location.getPosition()).toEqual({ lat: 30, lng: 31, accuracyM });
});
