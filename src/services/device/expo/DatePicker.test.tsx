import { render } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { DatePicker } from './DatePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

function renderNativePicker(props) {
  render(<DatePicker isVisible value="2027-03-04" {...props} />);
  return jest.mocked(DateTimePickerModal).mock.lastCall[0];
}

test('the native picker opens on the value in local time', () => {
  const picker = renderNativePicker({ value: '2027-03-04' });

  expect(picker.date).toEqual(new Date(2027, 2, 4, 12));
});

test('the limits include the whole of their local days', () => {
  const picker = renderNativePicker({ minimumDate: '2027-03-01', maximumDate: '2027-03-04' });

  expect(picker.minimumDate).toEqual(new Date(2027, 2, 1, 0, 0, 0));
  expect(picker.maximumDate).toEqual(new Date(2027, 2, 4, 23, 59, 59));
});

test.each([0, 23])('a date confirmed at local hour %i keeps its calendar day', (hour) => {
  const onConfirm = jest.fn();
  const picker = renderNativePicker({ onConfirm });

  picker.onConfirm(new Date(2027, 0, 1, hour, 30));

  expect(onConfirm).toHaveBeenCalledWith('2027-01-01');
});
