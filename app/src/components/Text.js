import { StyleSheet, Text as NativeText } from 'react-native';
import { typography } from '../styles/theme';

/** `heading` is the level (1 to 3) at which screen readers list the text. */
export function Text({ variant = 'body', color, center, heading, style, ...props }) {
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[styles.text, styles[variant], color && { color }, center && styles.center, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // Without this, a browser lets a long word push its row off the screen.
  text: { minWidth: 0 },
  center: { textAlign: 'center' },
});
