import { useWindowDimensions } from 'react-native';

/** The part of the person's text size that the app must apply itself. A phone's system applies all of it. */
export const APP_TEXT_SCALE: number = 1;

/** The person's text size, for layouts that make room for it. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
