import { useId, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { inputStyles } from './FieldFrame';

/**
 * An input that shows a picked value. Pressing it calls `onOpen` (Android has dialogs of its own)
 * or else shows `renderWheel(draft, setDraft)` in ours, until Done hands the draft to `onPick`.
 */
export function PickerButton({
  label,
  text,
  placeholder,
  icon,
  invalid,
  initial,
  renderWheel,
  onOpen,
  onPick,
}) {
  const [wheel, setWheel] = useState(null);
  const valueId = useId();

  function open() {
    Keyboard.dismiss();
    if (onOpen) onOpen();
    else setWheel({ draft: initial });
  }
  function done() {
    setWheel(null);
    onPick(wheel.draft);
  }

  // A browser's button has no value, only a description.
  const spokenValue =
    Platform.OS === 'web'
      ? { 'aria-describedby': valueId }
      : { 'aria-valuetext': text || placeholder };

  return (
    <>
      <Touchable
        label={label}
        {...spokenValue}
        onPress={open}
        style={[styles.button, invalid && inputStyles.invalid]}
      >
        <Text id={valueId} color={text ? colors.body : colors.quiet} style={layout.fill}>
          {text || placeholder}
        </Text>
        <Icon name={icon} size={20} />
      </Touchable>
      {wheel && (
        <Dialog title={label} confirmTitle="Done" onConfirm={done} onCancel={() => setWheel(null)}>
          {renderWheel(wheel.draft, (draft) => setWheel({ draft }))}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { ...layout.row, ...inputStyles.box } });
