import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { phoneCalendar } from '@/device/calendar';

/** Opens the platform's picker on a day, and gives what it was shown and what comes back. */
function openOn(value) {
  if (Platform.OS === 'android') {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
    return { picked: phoneCalendar.pick({ value, max: value }), picker: open.mock.lastCall[0] };
  }
  const picked = new Promise((resolve) => {
    render(
      <phoneCalendar.View
        value={value}
        max={value}
        language="en"
        accent="teal"
        onChange={resolve}
      />,
    );
  });
  return { picked, picker: screen.UNSAFE_getByType(DateTimePicker).props };
}

test('the picker opens on the local day, may stay on its last day, and gives that day back', async () => {
  const { picker, picked } = openOn('2027-04-14');
  expect([picker.value.getMonth(), picker.value.getDate()]).toEqual([3, 14]);
  expect(picker.maximumDate.getTime()).toBeGreaterThan(picker.value.getTime());
  picker.onValueChange({}, new Date(2027, 3, 14, 0, 5));
  expect(await picked).toBe('2027-04-14');
});

if (Platform.OS === 'android') {
  test.each(['onDismiss', 'onError'])('the dialog resolves to null after %s', async (callback) => {
    const { picker, picked } = openOn('2027-04-14');
    picker[callback]();
    expect(await picked).toBeNull();
  });
}
