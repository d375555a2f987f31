import 'expo-router/testing-library';
import '../stand-ins/native-maps';

// The router's helpers replace Reanimated with a stub, under which the chart and the sheet draw nothing.
jest.dontMock('react-native-reanimated');
jest.requireActual('react-native-reanimated').setUpTests();

// jest-expo's mock of the native module has only the functions of iOS.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));

// React records a stack for every element that it makes, and Jest has raised this to 100.
Error.stackTraceLimit = 10;
