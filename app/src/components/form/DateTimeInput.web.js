import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';
import { inputStyles } from './FieldFrame';

/** The browser's own date or time input; the phones' picker draws nothing here. */
export function DateTimeInput({ mode, label, value, min, max, invalid, onChange }) {
  return createElement('input', {
    type: mode,
    'aria-label': label,
    'aria-invalid': invalid,
    value: value ?? '',
    min,
    max,
    onChange: (event) => onChange(event.target.value || null),
    style: [inputStyles.box, inputStyles.text, styles.input, invalid && inputStyles.invalid],
  });
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    minWidth: 0,
    boxSizing: 'border-box',
    borderStyle: 'solid',
    fontFamily: 'System',
  },
});
