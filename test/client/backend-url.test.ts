import { backendUrl } from '../../client/src/adapters/backend-url';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));

test('a development build finds the backend on the computer that serves its JavaScript', () => {
  expect(backendUrl).toBe('http://192.0.2.7:8787');
});
