import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const CIRCLE = 32;

/** `current` is an index into `steps`. */
export function Steps({ steps, current }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${current + 1} of ${steps.length}: ${steps[current]}`}
      style={styles.steps}
    >
      {steps.map((title, index) => {
        const ahead = index > current;
        return (
          <Fragment key={title}>
            {index > 0 && <View style={[styles.line, ahead && styles.ahead]} />}
            <View style={styles.step}>
              <View style={[styles.circle, ahead && styles.ahead]}>
                {index < current ? (
                  <Icon name="check" size={18} color={colors.onPrimary} />
                ) : (
                  <Text
                    variant="label"
                    color={ahead ? colors.heading : colors.onPrimary}
                    maxFontSizeMultiplier={1.3}
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
              <Text variant="caption" color={colors.heading} center>
                {title}
              </Text>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', paddingHorizontal: space.md },
  step: { alignItems: 'center', flexShrink: 1, gap: space.xs, minWidth: 48 },
  circle: {
    width: CIRCLE,
    height: CIRCLE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE / 2,
    backgroundColor: colors.primary,
  },
  line: { flex: 1, height: 2, marginTop: CIRCLE / 2 - 1, backgroundColor: colors.primary },
  ahead: { backgroundColor: colors.stone },
});
