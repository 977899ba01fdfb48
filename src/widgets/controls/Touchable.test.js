import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

const onPress = jest.fn();
let startTimeMs = 0;

const renderControls = props =>
  render(
    <>
      <Touchable aria-label="First" onPress={onPress} {...props} />
      <Touchable aria-label="Second" onPress={onPress} {...props} />
    </>
  );

const tapControl = (label, { offsetMs, pageY = 700 }) =>
  fireEvent.press(screen.getByLabelText(label), {
    timeStamp: startTimeMs + offsetMs,
    nativeEvent: { pageX: 200, pageY },
  });

const tapRepeatedly = ({ tapCount, intervalMs }) => {
  for (let index = 0; index < tapCount; index += 1) {
    tapControl('First', { offsetMs: index * intervalMs });
  }
};

beforeEach(() => {
  onPress.mockClear();
  startTimeMs += 60000;
});

it('counts a double tap once', () => {
  renderControls();

  tapRepeatedly({ tapCount: 2, intervalMs: 200 });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('ignores a second tap that lands on another control at the same point', () => {
  renderControls();

  tapControl('First', { offsetMs: 0 });
  tapControl('Second', { offsetMs: 200, pageY: 710 });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('counts a quick tap at another point', () => {
  renderControls();

  tapControl('First', { offsetMs: 0 });
  tapControl('Second', { offsetMs: 200, pageY: 748 });

  expect(onPress).toHaveBeenCalledTimes(2);
});

it('counts each of 60 taps at a deliberate pace', () => {
  renderControls();

  tapRepeatedly({ tapCount: 60, intervalMs: 400 });

  expect(onPress).toHaveBeenCalledTimes(60);
});

it.each([{ role: 'switch' }, { role: 'checkbox' }, { isRepeatable: true }])(
  'counts every tap on a control with %j',
  props => {
    renderControls(props);

    tapRepeatedly({ tapCount: 5, intervalMs: 100 });

    expect(onPress).toHaveBeenCalledTimes(5);
  }
);

it("counts a screen reader's press, which has no coordinates", () => {
  renderControls();
  tapControl('First', { offsetMs: 0 });

  fireEvent.press(screen.getByLabelText('Second'), { timeStamp: startTimeMs, nativeEvent: {} });

  expect(onPress).toHaveBeenCalledTimes(2);
});
