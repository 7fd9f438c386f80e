import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export const STEP_CIRCLE = 32;

/** A step's number, pale while it is still `ahead`, and a tick once it is `done`. */
export function StepCircle({ number, ahead, done }) {
  return (
    <View style={[styles.circle, ahead && styles.ahead]}>
      {done ? (
        <Icon name="check" size={18} color={colors.onPrimary} />
      ) : (
        <Text
          variant="label"
          color={ahead ? colors.heading : colors.onPrimary}
          maxFontSizeMultiplier={1.3}
        >
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: STEP_CIRCLE,
    height: STEP_CIRCLE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: STEP_CIRCLE / 2,
    backgroundColor: colors.primary,
  },
  ahead: { backgroundColor: colors.stone },
});
