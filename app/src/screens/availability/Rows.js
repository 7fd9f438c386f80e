import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { colors, space } from '../../styles/theme';

/** A card whose children are divided by hairlines. */
export function Rows({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
});
