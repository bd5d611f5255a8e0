/** Replaces the native parts of UI libraries. What the app itself needs from a phone comes in through its adapters. */
import 'react-native-gesture-handler/jestSetup';

// The library's mock renders a sheet in place. A real one renders in a portal, outside its screen's contexts.
jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');
  const { createElement } = jest.requireActual('react');
  const { Portal } = jest.requireActual('react-native-paper');
  class BottomSheetModal extends libraryMock.BottomSheetModal {
    render() {
      return createElement(Portal, null, this.props.children);
    }
  }
  return { ...libraryMock, BottomSheetModal, BottomSheetModalProvider: Portal.Host };
});

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Testing Library would count an icon's glyph in the name of its button, although the icon is aria-hidden.
jest.mock('@react-native-vector-icons/material-design-icons', () => ({ MaterialDesignIcons: 'Icon' }));

jest.mock('expo-crypto', () => {
  const { createHash, randomBytes } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomBytes: randomBytes,
    digestStringAsync: async (algorithm: string, text: string) => createHash(algorithm).update(text).digest('hex'),
  };
});

// Nothing is laid out in a test, and FlashList renders no row until it has sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
