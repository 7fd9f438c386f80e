import { StyleSheet, View } from 'react-native';
import { colors, space } from '../styles/theme';
import { Text } from './Text';

/** Silent to screen readers: the control that it sits on says the count in its label. */
export function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text
        variant="caption"
        color={colors.onPrimary}
        center
        maxFontSizeMultiplier={1.2}
        style={styles.count}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.danger,
  },
  count: { fontWeight: '600' },
});
