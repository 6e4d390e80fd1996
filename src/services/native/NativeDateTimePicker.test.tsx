import { render } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import '@/i18n';
import { ThemeProvider } from '@/theme';

import { PreferencesProvider } from '../preferences';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

/** Returns the props of the library's picker. */
function renderPicker(props) {
  render(
    <PreferencesProvider initialPreferences={{ device: { appearance: 'dark' }, user: {} }}>
      <ThemeProvider themeRole="staff">
        <NativeDateTimePicker time="14:30" {...props} />
      </ThemeProvider>
    </PreferencesProvider>,
  );
  return DateTimePickerModal.mock.lastCall[0];
}

test("opens at the given time in the phone's zone", () => {
  expect(renderPicker().date.toTimeString()).toMatch(/^14:30/);
});

test("follows the app's appearance instead of the system's", () => {
  expect(renderPicker()).toMatchObject({ isDarkModeEnabled: true, themeVariant: 'dark' });
});

test('rounds a confirmed time to the 15-minute grid', () => {
  const onConfirm = jest.fn();

  renderPicker({ onConfirm }).onConfirm(new Date(2027, 0, 16, 9, 53));

  expect(onConfirm).toHaveBeenCalledWith('10:00');
});
