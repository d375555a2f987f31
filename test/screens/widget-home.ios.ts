// An iPhone's home screen. Only native modules are stood in for: the layout runs in expo-widgets' own runtime.
import { DeviceEventEmitter } from 'react-native';

import { loadRuntime, render } from './widget-runtime';

const mockSystem = {
  layout: '',
  timeline: [] as { timestamp: number; props: object }[],
  registerTask: jest.fn(),
  finishTask: jest.fn(),
};
export { mockSystem as system };

jest.mock('../../node_modules/expo-widgets/build/ExpoWidgets', () => ({
  Widget: function Widget(_name: string, layout: string) {
    Object.assign(mockSystem, { layout });
    return { updateTimeline: (timeline: never) => Object.assign(mockSystem, { timeline }) };
  },
}));
jest.mock('../../node_modules/expo-background-task/build/ExpoBackgroundTaskModule', () => ({
  getStatusAsync: async () => 2,
  registerTaskAsync: (...args: unknown[]) => mockSystem.registerTask(...args),
}));
jest.mock('../../node_modules/expo-task-manager/build/ExpoTaskManager', () => ({
  EVENT_NAME: 'TaskManager.executeTask',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  isTaskRegisteredAsync: async () => false,
  notifyTaskFinishedAsync: (...args: unknown[]) => mockSystem.finishTask(...args),
}));
// Jest's preset poses as Expo Go, which has no background tasks.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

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

/** Resolves when the app tells the system that it may be suspended. */
export async function runBackgroundTask() {
  const [taskName] = mockSystem.registerTask.mock.lastCall;
  const task = new Promise((finished) => {
    mockSystem.finishTask.mockImplementation((_name, { result }) => finished(result));
    DeviceEventEmitter.emit('TaskManager.executeTask', { executionInfo: { taskName, eventId: '1' } });
  });
  await jest.advanceTimersByTimeAsync(0);
  return task;
}

/** iOS need not wake the app at all. */
export async function leaveUntil(ms: number) {
  jest.setSystemTime(ms);
}
