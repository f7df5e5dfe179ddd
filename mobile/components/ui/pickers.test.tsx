import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from './DateTimeField';
import { SelectField } from './SelectField';

const DUE = new Date(2027, 2, 5, 9, 30, 42).toISOString();
const openOnAndroid = jest.mocked(DateTimePickerAndroid.open);

function pickDueTime(time: Date) {
  const onChange = jest.fn();
  render(<DateTimeField label="Due" value={DUE} now={DUE} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Due' }));
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByProps({ mode: 'datetime' }), 'valueChange', {}, time);
    return onChange;
  }
  const day = new Date(time.getFullYear(), time.getMonth(), time.getDate(), 9, 30);
  expect(openOnAndroid.mock.lastCall[0]).toMatchObject({ mode: 'date', value: new Date(DUE) });
  openOnAndroid.mock.lastCall[0].onValueChange({}, day);
  expect(onChange).not.toHaveBeenCalled();
  expect(openOnAndroid.mock.lastCall[0]).toMatchObject({ mode: 'time', value: day });
  openOnAndroid.mock.lastCall[0].onValueChange({}, time);
  return onChange;
}

test('a day and a time are picked as one change', () => {
  const time = new Date(2027, 2, 8, 16, 0);
  expect(pickDueTime(time).mock.calls).toEqual([[time.toISOString()]]);
});

test('picking the minute that is already set changes nothing', () => {
  expect(pickDueTime(new Date(2027, 2, 5, 9, 30))).not.toHaveBeenCalled();
});

test("a select field hands back null for the system picker's empty choice", () => {
  const onChange = jest.fn();
  const options = [
    { value: null, label: 'None' },
    { value: 'repair', label: 'Repair' },
  ];
  render(<SelectField label="Type" options={options} value="repair" onChange={onChange} />);
  if (Platform.OS === 'ios') {
    expect(screen.UNSAFE_queryByType(Picker)).toBeNull();
    fireEvent.press(screen.getByRole('button', { name: 'Type', value: { text: 'Repair' } }));
  }
  const picker = screen.UNSAFE_getByType(Picker);
  expect(picker.props).toMatchObject({ selectedValue: 'repair' });
  fireEvent(picker, 'valueChange', '', 0);
  expect(onChange).toHaveBeenCalledWith(null);
  expect(screen.getAllByLabelText('Type')).not.toHaveLength(0);
});
