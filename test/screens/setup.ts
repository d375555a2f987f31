import 'expo-router/testing-library';

// The router's helpers replace Reanimated with a stub, under which the chart and the sheet draw nothing.
jest.dontMock('react-native-reanimated');
jest.requireActual('react-native-reanimated').setUpTests();
