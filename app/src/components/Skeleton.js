import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { colors, radius, size, space } from '../styles/theme';
import { Card } from './Card';

/** Grey shapes of the cards to come. */
export function Skeleton({ cards = 3 }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={[styles.shape, styles.circle]} />
          <View style={[layout.fill, layout.tightStack]}>
            <View style={[styles.shape, { width: '60%' }]} />
            <View style={[styles.shape, { width: '85%' }]} />
            <View style={[styles.shape, { width: '40%' }]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.gap },
  card: { flexDirection: 'row' },
  shape: { height: 14, borderRadius: radius.control, backgroundColor: colors.hairline },
  circle: { width: size.avatar, height: size.avatar, borderRadius: size.avatar / 2 },
});
