import { type RefObject, useEffect } from 'react';
import { AccessibilityInfo, BackHandler, type View } from 'react-native';

/** Android's back button closes the sheet before it leaves the screen. */
export function useDismissal(onClose: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
}

/** Waits for the sheet to rise, because a phone's screen reader cannot focus what is off the screen. */
export function useTitleFocus(title: RefObject<View | null>, risen: boolean): void {
  useEffect(() => {
    if (risen && title.current) AccessibilityInfo.sendAccessibilityEvent(title.current, 'focus');
  }, [title, risen]);
}
