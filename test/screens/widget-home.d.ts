// What both home screens offer. Jest's preset picks the platform's file.
export { leaveUntil, look, removeWidgets, runBackgroundTask } from './widget-home.android';
