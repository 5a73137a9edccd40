import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DateField } from './DateField';

test('the picker opens on the date, and gives back the day in the phone’s zone', () => {
  const onChange = jest.fn();
  render(<DateField label="Paid on" value="2026-03-01" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Paid on: Mar 1, 2026'));

  const picker = screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker.value).toEqual(new Date(2026, 2, 1));
  act(() => picker.onValueChange({}, new Date(2026, 11, 31, 23, 30)));
  expect(onChange).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Done'));
  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});

test('only an optional date can be cleared', () => {
  const field = { label: 'End date', value: '2026-03-01', onChange: jest.fn() };
  render(<DateField {...field} />);
  expect(screen.queryByLabelText('Clear End date')).toBeNull();
  screen.rerender(<DateField {...field} optional />);
  fireEvent.press(screen.getByLabelText('Clear End date'));
  expect(field.onChange).toHaveBeenCalledWith('');
});
