import { StyleSheet } from 'react-native';
import { space } from './theme';

/** The arrangements that nearly every screen needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  stack: { gap: space.md },
  tightStack: { gap: space.sm },
});
