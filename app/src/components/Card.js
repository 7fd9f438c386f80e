import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../styles/theme';
import { Touchable } from './Touchable';

/** With `onPress` the whole card is one button, so it must hold no other control. */
export function Card({ style, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  return <Frame style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.gap,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
