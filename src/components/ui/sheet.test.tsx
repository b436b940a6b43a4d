import { expect, jest, test } from '@jest/globals';
import { BottomSheetProvider } from '@swmansion/react-native-bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PaletteProvider } from '@/components/layout/palette-provider';
import { Sheet } from './sheet';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/hooks/use-wording', () => ({ useWording: () => ({ t: (key) => key }) }));

test('the sheet scrolls to the focused input when the keyboard shrinks it', () => {
  useKeyboardState.mockImplementation((selector) => selector({ height: 300 }));
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_ancestor, onSuccess) => onSuccess(0, 240) });
  render(
    <SafeAreaInsetsContext value={{ top: 59, right: 0, bottom: 34, left: 0 }}>
      <BottomSheetProvider>
        <Sheet open title="Rate" onClose={jest.fn()}>
          <TextInput />
        </Sheet>
      </BottomSheetProvider>
    </SafeAreaInsetsContext>,
    { wrapper: PaletteProvider }
  );

  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout');

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 200 });
});
