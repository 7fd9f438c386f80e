import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import { inputStyles } from './FieldFrame';
import { PickerButton } from './PickerButton';

/** A drop-down, or on iOS a wheel. Values keep their type, since options go by position. */
export function SelectInput({ label, options, value, onChange, invalid, placeholder = 'Choose' }) {
  const position = options.findIndex((option) => option.value === value);
  const pick = (index) => index >= 0 && onChange(options[index].value);

  const picker = (selected, onSelect, style) => (
    <Picker
      accessibilityLabel={label}
      selectedValue={String(selected)}
      onValueChange={(index) => onSelect(Number(index))}
      itemStyle={inputStyles.text}
      style={style}
    >
      {selected < 0 && <Picker.Item label={placeholder} value="-1" />}
      {options.map((option, index) => (
        <Picker.Item key={option.value} label={option.label} value={String(index)} />
      ))}
    </Picker>
  );

  if (Platform.OS === 'ios') {
    return (
      <PickerButton
        label={label}
        text={options[position]?.label}
        placeholder={placeholder}
        icon="chevron-down"
        invalid={invalid}
        initial={Math.max(position, 0)}
        renderWheel={picker}
        onPick={pick}
      />
    );
  }
  const box = [inputStyles.box, invalid && inputStyles.invalid];
  if (Platform.OS === 'web') return picker(position, pick, [box, inputStyles.text]);
  // Android's spinner draws no border of its own.
  return <View style={[box, styles.spinner]}>{picker(position, pick, inputStyles.text)}</View>;
}

const styles = StyleSheet.create({ spinner: { paddingHorizontal: 0 } });
