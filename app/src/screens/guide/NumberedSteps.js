import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { colors, radius, space } from '../../styles/theme';

const CIRCLE = 32;

export function NumberedSteps({ steps }) {
  return (
    <Card role="list" style={styles.list}>
      {steps.map(({ order, text, imageId }) => (
        <View key={order} role="listitem" style={styles.step}>
          <View style={styles.circle}>
            <Text variant="label" color={colors.onPrimary} maxFontSizeMultiplier={1.3}>
              {order}
            </Text>
          </View>
          <View style={styles.body}>
            <Text>{text}</Text>
            {imageId ? (
              <Photo
                id={imageId}
                label={`Picture for step ${order}`}
                resizeMode="contain"
                style={styles.picture}
              />
            ) : null}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  step: { flexDirection: 'row', gap: space.gap },
  circle: {
    width: CIRCLE,
    height: CIRCLE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE / 2,
    backgroundColor: colors.primary,
  },
  body: { ...layout.tightStack, flex: 1, paddingTop: space.xs },
  picture: { aspectRatio: 4 / 3, borderRadius: radius.control, backgroundColor: colors.page },
});
