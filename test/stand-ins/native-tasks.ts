// The native halves of expo-background-task and expo-task-manager.
import { DeviceEventEmitter } from 'react-native';

export const registerTask = jest.fn();
const finishTask = jest.fn();

Object.assign(globalThis.expo.modules, {
  ExpoBackgroundTask: { getStatusAsync: async () => 2, registerTaskAsync: registerTask },
  ExpoTaskManager: {
    EVENT_NAME: 'TaskManager.executeTask',
    addListener() {},
    removeListeners() {},
    isTaskRegisteredAsync: async () => false,
    notifyTaskFinishedAsync: finishTask,
  },
});
// Jest's preset poses as Expo Go, which has no background tasks.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

/** Resolves to the task's result when the app tells the system that it may be suspended. */
export async function runSystemTask() {
  const [taskName] = registerTask.mock.lastCall;
  const task = new Promise((finished) => {
    finishTask.mockImplementation((_name, { result }) => finished(result));
    DeviceEventEmitter.emit('TaskManager.executeTask', { executionInfo: { taskName, eventId: '1' } });
  });
  await jest.advanceTimersByTimeAsync(0);
  return task;
}
