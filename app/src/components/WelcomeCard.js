import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { colors, space, widths } from '../styles/theme';
import { Brand } from './Brand';
import { Card } from './Card';
import { Screen } from './Screen';
import { Text } from './Text';

/** The screens before the tabs: one centred card, with `below` under it. */
export function WelcomeCard({ title, message, below, children }) {
  return (
    <Screen contentStyle={styles.page}>
      <Brand style={styles.brand} />
      <Card style={styles.card}>
        <View style={layout.tightStack}>
          <Text variant="headline" heading={1}>
            {title}
          </Text>
          <Text color={colors.secondary}>{message}</Text>
        </View>
        {children}
      </Card>
      {below}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', maxWidth: widths.signIn + 2 * space.md, paddingTop: space.lg },
  brand: { justifyContent: 'center', marginBottom: space.sm },
  card: { gap: space.md, padding: space.lg },
});
