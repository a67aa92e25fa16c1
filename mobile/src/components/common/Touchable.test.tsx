import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

let now = 0;
function tapAfter(ms, testID, pageX = 100) {
  now += ms;
  fireEvent.press(screen.getByTestId(testID), { nativeEvent: { pageX, pageY: 300, timestamp: now } });
}

function showButtons(props) {
  const presses = [];
  const button = (name) => <Touchable testID={name} onPress={() => presses.push(name)} {...props} />;
  render(
    <>
      {button('first')}
      {button('second')}
    </>,
  );
  return presses;
}

test('a double tap is one tap, whatever has come under the finger', () => {
  const presses = showButtons();
  tapAfter(1000, 'first');
  tapAfter(120, 'first', 104);
  tapAfter(120, 'second', 96);
  expect(presses).toEqual(['first']);
  tapAfter(400, 'second');
  expect(presses).toEqual(['first', 'second']);
});

test('quick taps on neighbours both count', () => {
  const presses = showButtons();
  tapAfter(1000, 'first');
  tapAfter(120, 'second', 144);
  expect(presses).toEqual(['first', 'second']);
});

test('a stepper counts every tap', () => {
  const presses = showButtons({ repeatable: true });
  tapAfter(1000, 'first');
  tapAfter(120, 'first');
  expect(presses).toHaveLength(2);
});
