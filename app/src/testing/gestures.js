import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { wait } from './clock';

/** Does something to the screen, and lets the next frame be drawn. */
export async function perform(gesture) {
  await act(async () => void gesture());
  await wait(20);
}

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await perform(() => fireEvent.press(control));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await perform(() => fireEvent.changeText(input, text));
}

/** Turns the platform's own date or time picker to a local `dateTime`. */
export async function pick(label, dateTime) {
  const date = new Date(dateTime);
  await press(label);
  if (Platform.OS === 'android') {
    return perform(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  }
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
  return press('Done');
}
