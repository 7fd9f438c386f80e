import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import { today, USES_24_HOUR_CLOCK } from '../../utils/time';
import { PickerButton } from './PickerButton';

// Noon, and a day in January, keep clear of the device's own clock changes.
const MODES = {
  date: {
    icon: 'calendar',
    pattern: 'yyyy-MM-dd',
    toDate: (date) => new Date(`${date || today()}T12:00:00`),
  },
  time: {
    icon: 'clock-outline',
    pattern: 'HH:mm',
    toDate: (time) => new Date(`2001-01-15T${time || '09:00'}:00`),
  },
};

/** The platform's picker. Values are YYYY-MM-DD or HH:mm, and `text` is how the value reads. */
export function DateTimeInput({ mode, value, min, max, onChange, ...button }) {
  const { icon, pattern, toDate } = MODES[mode];
  const pick = (date) => onChange(format(date, pattern));
  const options = {
    mode,
    minimumDate: min ? new Date(`${min}T00:00:00`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59:59`) : undefined,
  };
  const initial = toDate(value || (min > today() ? min : null));

  const openOnAndroid = () =>
    DateTimePickerAndroid.open({
      ...options,
      value: initial,
      is24Hour: USES_24_HOUR_CLOCK,
      onValueChange: (_, date) => pick(date),
    });

  return (
    <PickerButton
      icon={icon}
      placeholder={`Choose a ${mode}`}
      initial={initial}
      onPick={pick}
      onOpen={Platform.OS === 'android' ? openOnAndroid : undefined}
      renderWheel={(draft, setDraft) => (
        <DateTimePicker
          {...options}
          display="spinner"
          themeVariant="light"
          value={draft}
          onValueChange={(_, date) => setDraft(date)}
          style={{ alignSelf: 'center' }}
        />
      )}
      {...button}
    />
  );
}
