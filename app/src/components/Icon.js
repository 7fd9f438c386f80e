import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { colors, size as sizes } from '../styles/theme';

/** Decorative unless it has a `label`. The box holds its place while the font loads. */
export function Icon({ name, size = sizes.icon, color = colors.primary, label, style }) {
  const meaning = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    <View {...meaning} style={[{ width: size, height: size }, style]}>
      <MaterialCommunityIcons name={name} size={size} color={color} style={{ lineHeight: size }} />
    </View>
  );
}
