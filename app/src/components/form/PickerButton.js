import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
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

  function open() {
    Keyboard.dismiss();
    if (onOpen) onOpen();
    else setWheel({ draft: initial });
  }
  function done() {
    setWheel(null);
    onPick(wheel.draft);
  }

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={text || placeholder}
        onPress={open}
        style={[styles.button, invalid && inputStyles.invalid]}
      >
        <Text color={text ? colors.body : colors.quiet} style={layout.fill}>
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
