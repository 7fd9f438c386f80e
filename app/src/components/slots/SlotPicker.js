import { useState } from 'react';
import { View } from 'react-native';
import { BOOKING_WINDOW_DAYS } from '../../../../rules/limits.js';
import { space } from '../../styles/theme';
import { formatZone } from '../../utils/time';
import { Text } from '../Text';
import { DayPicker } from './DayPicker';
import { DayTimes } from './DayTimes';

/**
 * A /slots `answer` as a calendar and one day's times, for use inside a Card. It opens on
 * `initialDate` or else the first free day. Without `onPick` it is a preview.
 */
export function SlotPicker({ answer, initialDate, onPick }) {
  const { days, timezone, slotMinutes } = answer;
  const [date, setDate] = useState(initialDate);
  const firstFree = days.find(({ slots }) => slots.length > 0);
  const day = days.find((other) => other.date === date) ?? firstFree;
  // Stays on this day when its last time is taken, or another day's times would replace it.
  if (onPick && day && day.date !== date) setDate(day.date);

  return (
    <View style={{ gap: space.gap }}>
      <DayPicker days={days} value={day?.date} onChange={setDate} />
      {day ? (
        <DayTimes
          // Nothing in a preview can be tapped, so it follows every change.
          key={onPick ? day.date : JSON.stringify(day)}
          day={day}
          note={`${formatZone(timezone)} · ${slotMinutes} min`}
          onPick={onPick}
        />
      ) : (
        <Text variant="detail">No free times in the next {BOOKING_WINDOW_DAYS} days.</Text>
      )}
    </View>
  );
}
