import 'react-native-gesture-handler/jestSetup';
import '../stand-ins/native-maps';

// jest-expo's mock of the native module has only the functions of iOS.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));

// React records a stack for every element that it makes, and Jest has raised this to 100.
Error.stackTraceLimit = 10;

// The preset wraps this same function in a mock, which would record each of React's millions of calls.
performance.now = Date.now;
