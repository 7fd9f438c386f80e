import { StyleSheet } from 'react-native';
import { layout } from '../styles/layout';
import { colors, size, space } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A button, or with `role` "radio" or "checkbox" one of a group of choices. */
export function Chip({
  title,
  icon,
  trailingIcon,
  selected = false,
  role = 'button',
  label,
  style,
  ...props
}) {
  const ink = selected ? colors.onPrimary : colors.heading;
  return (
    <Touchable
      role={role}
      label={label ?? title}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={size.smallIcon} color={ink} />}
      <Text variant="detail" color={ink} style={layout.shrink}>
        {title}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={size.smallIcon} color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...layout.row,
    gap: space.xs,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: size.touch / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
