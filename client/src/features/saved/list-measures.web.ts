import { useRef, useState } from 'react';

import type { ListMeasures } from './list-measures';

const UNSEEN_PX = 0.1;
const SETTLED_MS = 300;

const scroller: object = {
  // react-native-web's measureLayout subtracts the scroll of a positioned ancestor, which a phone's does not.
  position: 'static',
  transform: 'none',
  // The browser would scroll by a row after a drop, to follow a neighbour that had already made way.
  overflowAnchor: 'none',
};

export function useListMeasures(): ListMeasures {
  const [nudged, setNudged] = useState(false);
  const last = useRef<{ height: number; timer?: ReturnType<typeof setTimeout> }>({ height: 0 });
  return {
    style: {
      ...scroller,
      // A row reports a new size but not a new position, so when one grows, all are resized to make them report.
      paddingRight: nudged ? UNSEEN_PX : 0,
    },
    onContentSizeChange(_width, height) {
      if (height === last.current.height) return;
      clearTimeout(last.current.timer);
      last.current = { height, timer: setTimeout(() => setNudged((was) => !was), SETTLED_MS) };
    },
  };
}
