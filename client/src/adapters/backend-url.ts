import Constants from 'expo-constants';

// A development build finds the backend on the computer that serves its JavaScript.
const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? '127.0.0.1';

export const backendUrl: string = process.env.EXPO_PUBLIC_API_URL || `http://${devHost}:8787`;
