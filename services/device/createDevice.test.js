import { createDevice } from './createDevice';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid-from-expo-crypto' }));
jest.mock('expo-linking', () => ({ createURL: (path) => `weighpoint://${path}` }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('./DatePicker', () => ({}));

test('UUIDs come from expo-crypto, not from a global crypto', () => {
  expect(createDevice().generateUuid()).toBe('uuid-from-expo-crypto');
});
