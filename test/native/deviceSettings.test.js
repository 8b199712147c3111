const { act, fireEvent, render, renderHook } = require('@testing-library/react-native');
const { DeviceEventEmitter, Dimensions, Text } = require('react-native');
const { useLayout } = require('../../src/common/hooks/useLayout');
const { useSoftKeyboard } = require('../../src/common/hooks/useSoftKeyboard');
const { AboveKeyboard } = require('../../src/common/ui/AboveKeyboard');

const Typing = () => <Text>{useSoftKeyboard() ? 'Typing' : 'Reading'}</Text>;

test('the app gives way to the keyboard, and takes the room back', async () => {
  const screen = render(
    <AboveKeyboard>
      <Typing />
    </AboveKeyboard>,
  );
  const layout = { x: 0, y: 0, width: 1180, height: 820 };
  await act(async () =>
    fireEvent(screen.root, 'layout', { persist() {}, nativeEvent: { layout } }),
  );

  const keyboard = { endCoordinates: { screenX: 0, screenY: 412, width: 1180, height: 408 } };
  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', keyboard));
  expect(screen.root).toHaveStyle({ paddingBottom: 408 });
  expect(screen.root).toHaveTextContent('Typing');

  await act(async () => DeviceEventEmitter.emit('keyboardWillHide', keyboard));
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  expect(screen.root).toHaveTextContent('Reading');
});

test.each([
  [0.8, { wide: true, narrow: false, textScale: 1 }],
  [1.35, { wide: true, narrow: false, textScale: 1.35 }],
  [1.6, { wide: false, narrow: false, textScale: 1.6 }],
  [3.5, { wide: false, narrow: true, textScale: 2 }],
])('a tablet with text at %d times its size gets a layout that fits', (fontScale, layout) => {
  Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale } });
  expect(renderHook(useLayout).result.current).toEqual(layout);
});
