import { Image, StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { space } from '../styles/theme';
import { Text } from './Text';

export function Brand({ style }) {
  return (
    <View style={[styles.brand, style]}>
      <Image aria-hidden source={require('../../assets/logo.png')} style={styles.logo} />
      <Text variant="subtitle" style={layout.shrink}>
        Pet Healthcare
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { ...layout.row, gap: space.gap },
  logo: { width: 40, height: 40 },
});
