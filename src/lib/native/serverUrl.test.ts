import {Platform} from 'react-native';
import {getServerUrl} from './serverUrl';

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_SERVER_URL;
});

test('uses the configured address without its trailing slash', () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://api.example.com/';

  expect(getServerUrl()).toBe('https://api.example.com');
});

test('defaults to the development server on the host', () => {
  expect(getServerUrl()).toBe(
    Platform.select({
      android: 'http://10.0.2.2:8000',
      ios: 'http://localhost:8000',
    }),
  );
});
