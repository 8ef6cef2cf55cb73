import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createLocale } from '../../dev/locale';
import { DateTimePicker } from './date-time-picker';
import { ServicesProvider } from './services';

const pick = Platform.select({
  ios: (control, instant) =>
    fireEvent(control, 'change', { nativeEvent: { timestamp: instant.getTime() } }),
  android: (control, instant) => {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation((dialog) => dialog.onValueChange({}, instant));
    return fireEvent.press(control);
  },
});

test.each([
  { mode: 'time', value: '08:00', instant: new Date('2001-01-01T02:30:00Z'), given: '02:30' },
  { mode: 'date', value: '2027-03-01', instant: new Date(2027, 2, 28, 12), given: '2027-03-28' },
])(
  'a $mode chosen in the system picker is given as $given',
  async ({ mode, value, instant, given }) => {
    const onChange = jest.fn();
    await render(
      <ServicesProvider services={{ locale: createLocale('es', 'Europe/Madrid') }}>
        <DateTimePicker mode={mode} value={value} onChange={onChange} accessibilityLabel="Start" />
      </ServicesProvider>,
    );

    await pick(screen.getByLabelText('Start'), instant);

    expect(onChange.mock.calls).toEqual([[given]]);
  },
);
