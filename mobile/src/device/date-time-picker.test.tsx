import { I18nProvider } from '@lingui/react';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createI18n } from '@/locales/i18n';
import { createLocale } from '../../dev/locale';
import { DateTimePicker } from './date-time-picker';
import { ServicesProvider } from './services';

// On Android the library asks for its native dialogs as soon as it is imported.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const getEnforcing = (name) => (/^RNC.*Picker$/.test(name) ? {} : registry.getEnforcing(name));
  return { ...registry, getEnforcing };
});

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
        <I18nProvider i18n={createI18n('es')}>
          <DateTimePicker
            mode={mode}
            value={value}
            onChange={onChange}
            accessibilityLabel="Start"
          />
        </I18nProvider>
      </ServicesProvider>,
    );

    await pick(screen.getByLabelText('Start'), instant);

    expect(onChange.mock.calls).toEqual([[given]]);
  },
);
