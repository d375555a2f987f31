// An iPhone's home screen. Only native modules are stood in for: the layout runs in expo-widgets' own runtime.
import { loadRuntime, render } from './widget-runtime';

const mockSystem = {
  layout: '',
  timeline: [] as { timestamp: number; props: object }[],
};
export { mockSystem as system };

jest.mock('../../node_modules/expo-widgets/build/ExpoWidgets', () => ({
  Widget: function Widget(_name: string, layout: string) {
    Object.assign(mockSystem, { layout });
    return { updateTimeline: (timeline: never) => Object.assign(mockSystem, { timeline }) };
  },
}));

beforeAll(loadRuntime);
beforeEach(() => {
  mockSystem.timeline = [];
});

/** As WidgetKit does, takes the last entry whose time has come. */
export function lookAt(family: string, environment?: object) {
  const entry = mockSystem.timeline.findLast(({ timestamp }) => timestamp <= Date.now());
  return render(mockSystem.layout, entry?.props ?? {}, family, environment);
}

export const look = (size: 'small' | 'medium', colorScheme = 'light') =>
  lookAt(size === 'small' ? 'systemSmall' : 'systemMedium', { colorScheme });

export { runSystemTask as runBackgroundTask } from '../stand-ins/native-tasks';

/** The app cannot tell. */
export function removeWidgets() {}

/** iOS need not wake the app at all. */
export async function leaveUntil(ms: number) {
  jest.setSystemTime(ms);
}
