import { Platform, Pressable, StyleSheet } from 'react-native';

/** The base of everything that can be pressed. */
export function Touchable({ role = 'button', label, disabled, onPress, style, ...props }) {
  // Browsers press only real buttons with the space bar.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  }
  const isChoice = ['radio', 'checkbox', 'switch', 'tab'].includes(role);

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      {...(Platform.OS === 'web' && isChoice && { onKeyDown: pressOnSpace })}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.98)' },
  pressed: { opacity: 0.65 },
});
