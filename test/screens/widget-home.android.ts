// An Android home screen. Only the native module is stood in for: the library builds the trees that it would get.
import { AppRegistry } from 'react-native';

interface Node {
  type: string;
  props: { text?: string; clickActionData?: { uri: string } } & Record<string, unknown>;
  children?: Node[];
}

const SIZES = { WindChillSmall: { width: 150, height: 190 }, WindChillMedium: { width: 320, height: 190 } };
type Name = keyof typeof SIZES;

const UPRIGHT = { screenWidthDp: 400, screenHeightDp: 860 };

const mockSystem = {
  added: true,
  screenInfo: UPRIGHT,
  sizes: SIZES,
  drawn: {} as Partial<Record<Name, Record<string, Node>>>,
};
export { mockSystem as system };

jest.mock('../../node_modules/react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName: Name) => {
      const { added, screenInfo, sizes } = mockSystem;
      const widgetId = Object.keys(sizes).indexOf(widgetName);
      return added ? [{ widgetName, widgetId, screenInfo, ...sizes[widgetName] }] : [];
    },
    drawWidgetById: (trees: object, widgetName: Name) =>
      Object.assign(mockSystem.drawn, { [widgetName]: trees }),
  },
}));

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

beforeEach(() => {
  Object.assign(mockSystem, { added: true, screenInfo: UPRIGHT, sizes: { ...SIZES }, drawn: {} });
});

export function removeWidgets() {
  mockSystem.added = false;
}

const flatten = (node?: Node): Node[] => (node ? [node, ...(node.children ?? []).flatMap(flatten)] : []);

export function look(size: 'small' | 'medium', scheme = 'light') {
  const nodes = flatten(mockSystem.drawn[size === 'small' ? 'WindChillSmall' : 'WindChillMedium']?.[scheme]);
  const root = nodes[0]?.props;
  return {
    nodes,
    texts: nodes.flatMap((node) => node.props.text || []),
    spoken: root?.accessibilityLabel,
    link: root?.clickAction === 'OPEN_URI' ? root.clickActionData?.uri : undefined,
    fill: root?.backgroundColor,
  };
}

/** Resolves when the headless task ends, after which the system may kill the process. */
export async function runBackgroundTask(widgetAction = 'WIDGET_UPDATE') {
  const task = registerHeadlessTask.mock.lastCall?.[1]()({
    widgetAction,
    widgetName: 'WindChillSmall',
    widgetId: 1,
  });
  await jest.advanceTimersByTimeAsync(0);
  return task;
}

/** Android wakes the widget's task every half hour, with or without a network. */
export async function leaveUntil(ms: number) {
  jest.setSystemTime(ms);
  await runBackgroundTask();
}
