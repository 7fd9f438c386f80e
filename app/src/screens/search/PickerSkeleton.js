import { StyleSheet, View } from 'react-native';
import { TileGrid } from '../../components/TileGrid';
import { colors, radius, size } from '../../styles/theme';

/** Grey shapes of the three weeks to come. */
export function PickerSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading free times">
      <TileGrid columns={7}>
        {Array.from({ length: 21 }, (_, index) => (
          <View key={index} style={styles.day} />
        ))}
      </TileGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { height: size.control, borderRadius: radius.control, backgroundColor: colors.page },
});
