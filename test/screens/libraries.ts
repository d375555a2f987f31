// Apart from setup.ts, since loading these takes seconds that a test with no screen can save.
import 'expo-router/testing-library';

// The router's helpers replace Reanimated with a stub, under which the chart and the sheet draw nothing.
jest.dontMock('react-native-reanimated');
jest.requireActual('react-native-reanimated').setUpTests();
