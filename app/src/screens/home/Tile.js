import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { radius, size, space } from '../../styles/theme';

/** A picture over a name. */
export function Tile({ title, onPress, children }) {
  return (
    <Card label={title} onPress={onPress} style={styles.tile}>
      {children}
      <Text variant="label" center numberOfLines={2} style={styles.title}>
        {title}
      </Text>
    </Card>
  );
}

export function TileIcon({ icon, tone: { color, backgroundColor } }) {
  return (
    <View style={[styles.icon, { backgroundColor }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.gap,
  },
  title: { alignSelf: 'stretch' },
  icon: {
    width: size.avatar,
    height: size.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
