import { render, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import '../../dev/testing/nativeModules';
import { DateTimePicker } from './DateTimePicker';

const { RNCTimePicker } = NativeModules;

const onChange = jest.fn();
const onDismiss = jest.fn();
const props = { mode: 'time', value: new Date(2027, 0, 10, 9, 0), onChange, onDismiss };

it('reports the chosen time and closes on OK', async () => {
  const chosenDate = new Date(2027, 0, 10, 18, 30);
  RNCTimePicker.open.mockResolvedValue({
    action: 'timeSetAction',
    timestamp: chosenDate.getTime(),
  });

  render(<DateTimePicker {...props} />);

  await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
  expect(onChange.mock.calls).toEqual([[chosenDate]]);
});

it('closes without a change on Cancel', async () => {
  RNCTimePicker.open.mockResolvedValue({ action: 'dismissedAction' });

  render(<DateTimePicker {...props} />);

  await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
  expect(onChange).not.toHaveBeenCalled();
});

it('does not reset the open dialog when it renders with new callbacks', () => {
  const { rerender } = render(<DateTimePicker {...props} />);

  rerender(<DateTimePicker {...props} onChange={jest.fn()} onDismiss={jest.fn()} />);

  expect(RNCTimePicker.open).toHaveBeenCalledTimes(1);
});
