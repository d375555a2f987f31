import type { ScrollViewProps } from 'react-native';

export type ListMeasures = Pick<ScrollViewProps, 'style' | 'onContentSizeChange'>;

/** Props that keep the draggable list's record of its rows' positions true. Only a browser needs any. */
export function useListMeasures(): ListMeasures {
  return {};
}
