import { createContext, type ReactNode, type RefObject, use, useRef } from 'react';
import { type ScrollView, View, type ViewProps } from 'react-native';

import { space } from './tokens';

/** React Native and its web build both have this method, which the types leave out. */
type WithContent = ScrollView & { getInnerViewRef(): View };

export const PageScrollContext = createContext<RefObject<ScrollView | null> | null>(null);

/** Scrolls its page when it appears or grows below the fold: as little as will do, or to the `middle`. */
export function InSight({ middle, ...props }: ViewProps & { middle?: boolean }): ReactNode {
  const pageRef = use(PageScrollContext);
  const viewRef = useRef<View>(null);
  const shownHeight = useRef(0);

  function reveal(): void {
    const [page, view] = [pageRef?.current, viewRef.current];
    const frame = page?.getNativeScrollRef();
    if (!page || !view || !frame) return;
    frame.measureInWindow((_x, pageTop, _width, pageHeight) =>
      view.measureInWindow((_left, top, _breadth, height) => {
        // A phone also reports a layout when something above has changed, and a covered screen measures zero.
        if (height <= shownHeight.current) return;
        shownHeight.current = height;
        if (top + height <= pageTop + pageHeight) return;
        const roomBelow = middle ? (pageHeight - height) / 2 : space.l;
        view.measureLayout((page as WithContent).getInnerViewRef(), (_, y) =>
          page.scrollTo({ y: y + height + roomBelow - pageHeight, animated: false }),
        );
      }),
    );
  }
  return <View {...props} ref={viewRef} collapsable={false} onLayout={reveal} />;
}
