import { useId, useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { inputStyles } from './FieldFrame';

// Holds the draft inside the dialog, where the wheel sees it at once and so does not turn back.
function Wheel({ initial, renderWheel, onTurn }) {
  const [draft, setDraft] = useState(initial);
  return renderWheel(draft, (turnedTo) => {
    setDraft(turnedTo);
    onTurn(turnedTo);
  });
}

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
  const [showsWheel, setShowsWheel] = useState(false);
  const draft = useRef(null);
  const valueId = useId();

  function open() {
    Keyboard.dismiss();
    draft.current = initial;
    if (onOpen) onOpen();
    else setShowsWheel(true);
  }
  function done() {
    setShowsWheel(false);
    onPick(draft.current);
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
      {showsWheel && (
        <Dialog
          title={label}
          confirmTitle="Done"
          onConfirm={done}
          onCancel={() => setShowsWheel(false)}
        >
          <Wheel
            initial={initial}
            renderWheel={renderWheel}
            onTurn={(turnedTo) => (draft.current = turnedTo)}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { ...layout.row, ...inputStyles.box } });
