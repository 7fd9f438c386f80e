import { StyleSheet, View } from 'react-native';
import Week from 'react-native-calendars/src/expandableCalendar/week';
import { useIsWide } from '../../hooks/useIsWide';
import { layout } from '../../styles/layout';
import { calendarTheme, colors, space } from '../../styles/theme';
import { addDays, FIRST_WEEKDAY, formatWeekday, WEEK } from '../../utils/time';
import { Text } from '../Text';
import { DayCell } from './DayCell';

const weekOf = (date) => addDays(date, -WEEK.indexOf(new Date(date).getUTCDay()));

/** The booking window as rows of weeks, since a month's page would hide half of it at its end. */
export function DayPicker({ days, value, onChange }) {
  const isWide = useIsWide();
  const weeks = [...new Set(days.map(({ date }) => weekOf(date)))];
  const markings = Object.fromEntries(
    days.map(({ date, slots }) => [date, { free: slots.length, selected: date === value }]),
  );
  return (
    <View role="radiogroup" aria-label="Day" style={!isWide && styles.calendar}>
      <View aria-hidden style={styles.weekdays}>
        {WEEK.map((weekday) => (
          <Text key={weekday} variant="detail" color={colors.heading} center style={layout.fill}>
            {formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <Week
          key={week}
          current={week}
          firstDay={FIRST_WEEKDAY}
          markedDates={markings}
          dayComponent={DayCell}
          onDayPress={onChange}
          theme={calendarTheme}
          style={styles.week}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches into the card's padding, to keep the days wide enough for a thumb.
  calendar: { marginHorizontal: -space.sm },
  weekdays: { flexDirection: 'row', marginBottom: space.xs },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
});
