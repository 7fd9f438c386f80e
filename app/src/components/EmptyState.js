import { StyleSheet, View } from 'react-native';
import { colors, space, widths } from '../styles/theme';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Text } from './Text';

/** `action` holds a Button's props. `fill` centres it in all the space there is. */
export function EmptyState({ icon, title, message, action, fill, children }) {
  return (
    <View style={[styles.empty, fill && styles.fill]}>
      <Avatar icon={icon} size={88} tint={colors.stone} />
      <Text variant="subtitle" center style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color={colors.quiet} center style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.lg,
  },
  fill: { flex: 1, justifyContent: 'center' },
  text: { maxWidth: widths.dialog },
  action: { marginTop: space.sm, minWidth: 160 },
});
