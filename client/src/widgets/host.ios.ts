import type { WidgetSnapshot } from '@windchill/core/widget/snapshot';
import { createWidget } from 'expo-widgets';

import { widgetColors } from './colors';
import { iosLayout, type IosWidgetProps } from './ios-layout';
import names from './names.json';
import type { WidgetHost } from '../ports';

/** Props are stored in UserDefaults, which cannot hold null. */
function propsOf({ category, ...face }: WidgetSnapshot): IosWidgetProps {
  return { face, light: widgetColors(category, 'light'), dark: widgetColors(category, 'dark') };
}

export function createWidgetHost(): WidgetHost {
  const widget = createWidget(names.ios, iosLayout);
  return {
    playsTimeline: true,
    // expo-widgets cannot tell.
    mayBeInUse: async () => true,
    show: async (timeline) =>
      widget.updateTimeline(
        timeline.map(({ fromMs, snapshot }) => ({ date: new Date(fromMs), props: propsOf(snapshot) })),
      ),
  };
}
