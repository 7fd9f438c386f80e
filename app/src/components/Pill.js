import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { radius, space, tones } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Pill({ title, icon, tone = 'plain' }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" color={color} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...layout.row,
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  title: { flexShrink: 1, fontWeight: '600' },
});
