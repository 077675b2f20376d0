import { render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';

import { KeyboardSpacer } from '@/components/ui/keyboard-spacer';
import { PagedList } from '@/components/ui/paged-list';
import { ScrollBody } from '@/components/ui/screen';
import { SheetScrollView } from '@/components/ui/sheet-scroll-view';

jest.useFakeTimers();

test('a sheet scrolls to the focused field when the keyboard has opened', () => {
  const input = { measureLayout: (_, onSuccess) => onSuccess(0, 300, 200, 48) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  render(<SheetScrollView />);
  const [, listener] = KeyboardEvents.addListener.mock.calls.find(
    ([event]) => event === 'keyboardDidShow',
  );
  listener();
  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).toHaveBeenCalledWith({ y: 260 });
});

test("a list ends with a spacer of the keyboard's height", () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 280 }));
  render(<PagedList answer={{ data: [] }} renderRow={() => null} whenEmpty={<View />} />);
  const spacer = screen.UNSAFE_getByType(KeyboardSpacer).findByType(View);
  expect(spacer.props.style).toEqual({ height: 280 });
});

test('ScrollBody does not capture taps while the keyboard is open', () => {
  render(<ScrollBody />);
  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled');
});
