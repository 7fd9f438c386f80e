import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { colors, space } from '../styles/theme';
import { Avatar } from './Avatar';
import { Text } from './Text';

/** The top of a vet's or a pet's page. Its children are pills. */
export function ProfileHeading({ name, photoId, species, subtitle, children }) {
  return (
    <View style={styles.heading}>
      <Avatar name={name} photoId={photoId} species={species} size={88} ring />
      <Text variant="headline" heading={2} center style={styles.line}>
        {name}
      </Text>
      <Text variant="detail" color={colors.secondary} center style={styles.line}>
        {subtitle}
      </Text>
      <View style={styles.pills}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space.xs },
  line: { alignSelf: 'stretch' },
  pills: {
    ...layout.wrap,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 6,
    marginTop: space.xs,
  },
});
