import { StyleSheet } from 'react-native';
import { size } from '../styles/theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color, count, style, ...props }) {
  return (
    <Touchable
      label={label}
      style={[styles.button, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} color={color} />
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: 3, right: 1 },
});
