import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { colors, size, space } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A small icon with quiet text; with a `label`, a named fact in body text. */
export function DetailRow({ icon, label, color = colors.quiet, children }) {
  return (
    <View style={[styles.row, label && styles.labelled]}>
      {icon && <Icon name={icon} size={size.smallIcon} color={color} style={styles.icon} />}
      <View style={layout.shrink}>
        <Text variant="detail" color={color}>
          {label ?? children}
        </Text>
        {label && <Text selectable>{children}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, maxWidth: '100%' },
  labelled: { gap: space.sm },
  icon: { marginTop: 2 },
});
