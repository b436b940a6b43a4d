import '@shopify/flash-list/jestSetup';
import { jest } from '@jest/globals';

// FlashList's setup provides fixed row heights; without them a list renders all of its rows. It also
// replaces `FlashList` with an export that version 2.0.2 lacks, so that part is reverted.
jest.dontMock('@shopify/flash-list');

// expo-router's testing library installs this mock, which has no `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
