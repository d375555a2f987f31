export const backendUrl: string =
  process.env.EXPO_PUBLIC_API_URL || (__DEV__ ? `http://${location.hostname}:8787` : location.origin);
