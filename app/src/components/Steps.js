import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../styles/theme';
import { STEP_CIRCLE, StepCircle } from './StepCircle';
import { Text } from './Text';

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
              <StepCircle number={index + 1} ahead={ahead} done={index < current} />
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
  line: { flex: 1, height: 2, marginTop: STEP_CIRCLE / 2 - 1, backgroundColor: colors.primary },
  ahead: { backgroundColor: colors.stone },
});
