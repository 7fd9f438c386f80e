import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { colors, radius, space } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ChoiceCard({
  title,
  description,
  icon,
  selected = false,
  role = 'radio',
  style,
  ...props
}) {
  return (
    <Touchable
      role={role}
      label={description ? `${title}. ${description}` : title}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.card, description && styles.fullRow, selected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} color={colors.heading} />}
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        {description && <Text variant="detail">{description}</Text>}
      </View>
      {selected && <Icon name="check-circle" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...layout.row,
    flexGrow: 1,
    flexBasis: 140,
    minHeight: 56,
    padding: space.gap,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  fullRow: { flexBasis: '100%', gap: space.gap },
  selected: {
    padding: space.gap - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.meadow,
  },
});
