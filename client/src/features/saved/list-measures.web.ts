import { useState } from 'react';

import type { ListMeasures } from './list-measures';

const UNSEEN_PX = 0.1;

export function useListMeasures(): ListMeasures {
  const [{ nudged }, setContent] = useState({ height: 0, nudged: false });
  return {
    style: {
      // react-native-web's measureLayout subtracts the scroll of a positioned ancestor, which a phone's does not.
      position: 'static',
      transform: 'none',
      // A row reports a new size but not a new position, so when one grows, all are resized to make them report.
      paddingRight: nudged ? UNSEEN_PX : 0,
    },
    onContentSizeChange: (_width, height) =>
      setContent((last) => (last.height === height ? last : { height, nudged: !last.nudged })),
  };
}
