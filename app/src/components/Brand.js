import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { colors, radius, space } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Brand({ style }) {
  return (
    <View style={[styles.brand, style]}>
      <View style={styles.mark}>
        <Icon name="paw" color={colors.onPrimary} />
      </View>
      <Text variant="subtitle" style={layout.shrink}>
        Pet Healthcare
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { ...layout.row, gap: space.gap },
  mark: { padding: space.sm, borderRadius: radius.card, backgroundColor: colors.primary },
});
