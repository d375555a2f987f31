/** Sizes reach the browser in pixels, which would ignore its font size setting. */
export const APP_TEXT_SCALE: number = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function useTextScale(): number {
  return APP_TEXT_SCALE;
}
