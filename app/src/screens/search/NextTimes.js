import { StyleSheet, View } from 'react-native';
import { BOOKING_WINDOW_DAYS } from '../../../../rules/limits.js';
import { describeSlot, SlotButton } from '../../components/slots/SlotButton';
import { Text } from '../../components/Text';
import { TileGrid } from '../../components/TileGrid';
import { Touchable } from '../../components/Touchable';
import { useSteadyList } from '../../hooks/useSteadyList';
import { layout } from '../../styles/layout';
import { colors, radius, size, space, tones } from '../../styles/theme';
import { startOf } from '../../utils/slots';
import { dateOf, formatDay, formatDayAndTime } from '../../utils/time';

const TIMES_A_CARD = 3;

/** A card's three times. They keep their places, so a soonest time that has none is a link. */
export function NextTimes({ slots, onPick }) {
  const shown = useSteadyList(slots, startOf).slice(0, TIMES_A_CARD);
  const [soonest] = slots;
  const hasPlace = soonest && shown.some(({ id }) => id === startOf(soonest));
  const spansDays = shown.some(({ item }) => dateOf(item) !== dateOf(shown[0].item));

  return (
    <View style={styles.times}>
      <View style={styles.line}>
        <Text variant="detail">
          Next free: {!soonest && 'none'}
          {hasPlace && <Text variant="label">{formatDay(soonest)}</Text>}
        </Text>
        {soonest && !hasPlace && (
          <Touchable
            label={describeSlot(soonest)}
            onPress={() => onPick(soonest)}
            style={styles.link}
          >
            <Text variant="label" color={colors.secondary} style={styles.linkText}>
              {formatDayAndTime(soonest)}
            </Text>
          </Touchable>
        )}
      </View>
      {shown.length > 0 ? (
        <TileGrid>
          {shown.map(({ id, item, gone }) => (
            <SlotButton key={id} slot={item} gone={gone} showDay={spansDays} onPick={onPick} />
          ))}
        </TileGrid>
      ) : (
        <View style={styles.nothing}>
          <Text variant="detail" color={tones.muted.color} center>
            No free times in the next {BOOKING_WINDOW_DAYS} days
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { gap: space.xs },
  line: { ...layout.row, gap: 0 },
  // As tall as a thumb needs, without making its line any taller.
  link: { marginTop: -20, marginBottom: -4, paddingTop: 20, paddingBottom: 4 },
  linkText: { textDecorationLine: 'underline' },
  nothing: {
    justifyContent: 'center',
    minHeight: size.touch,
    borderRadius: radius.control,
    backgroundColor: tones.muted.backgroundColor,
  },
});
