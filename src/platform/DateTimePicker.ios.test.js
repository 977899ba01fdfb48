import { render, screen } from '@testing-library/react-native';

import { DateTimePicker } from './DateTimePicker';

const renderWheel = props => {
  const value = new Date(2027, 0, 10, 9, 0);
  render(<DateTimePicker mode="time" value={value} accessibilityLabel="Time" {...props} />);
  return screen.getByLabelText('Time');
};

it('reports the date of a native change event', () => {
  const onChange = jest.fn();
  const chosenDate = new Date(2027, 0, 10, 18, 30);

  renderWheel({ onChange }).props.onChange({ nativeEvent: { timestamp: chosenDate.getTime() } });

  expect(onChange.mock.calls).toEqual([[chosenDate]]);
});

it("shows a wheel in the app's language and theme", () => {
  const wheel = renderWheel({ language: 'my', colorScheme: 'dark' });

  expect(wheel.props).toMatchObject({
    displayIOS: 'spinner',
    locale: 'my_MM',
    themeVariant: 'dark',
  });
});
