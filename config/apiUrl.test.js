import { getApiUrl } from './apiUrl';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test('returns an HTTPS URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

  expect(getApiUrl()).toBe('https://api.example.com');
});

test.each(['', 'http://api.example.com', 'http://localhost:8000', 'https://'])(
  'refuses %j and names the setting',
  (apiUrl) => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;

    expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
  },
);
