import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { formatDate } from '../../utils/time';
import { Rows } from './Rows';
import { datesOf, holidaysIn, withHoliday, withoutHoliday } from './timeOff';
import { HolidayDialog, PartDayDialog } from './timeOffDialogs';
import { formatRange } from './week';

/** Holidays and part days in one list by date, each with the schedule's change that removes it. */
function entriesOf({ blockedDates, timeOff }) {
  const holidays = holidaysIn(blockedDates).map((holiday) => {
    const { first, last } = holiday;
    return {
      date: first,
      minute: -1,
      icon: 'calendar-remove-outline',
      title: first === last ? formatDate(first) : `${formatDate(first)} to ${formatDate(last)}`,
      detail: first === last ? 'All day' : `${datesOf(holiday).length} days`,
      removal: { blockedDates: withoutHoliday(blockedDates, holiday) },
    };
  });
  const partDays = timeOff.map((part) => ({
    date: part.date,
    minute: part.startMinute,
    icon: 'clock-remove-outline',
    title: formatDate(part.date),
    detail: formatRange(part),
    removal: { timeOff: timeOff.filter((other) => other !== part) },
  }));
  return [...holidays, ...partDays].sort(
    (a, b) => a.date.localeCompare(b.date) || a.minute - b.minute,
  );
}

export function TimeOffList({ schedule, onChange }) {
  const [adding, setAdding] = useState(null);
  const entries = entriesOf(schedule);
  const close = () => setAdding(null);

  function add(change) {
    onChange(change);
    close();
  }
  const addHoliday = (holiday) =>
    add({ blockedDates: withHoliday(schedule.blockedDates, holiday) });
  const addPartDay = (part) => add({ timeOff: [...schedule.timeOff, part] });

  return (
    <Section title="Time off">
      {entries.length === 0 ? (
        <Text variant="detail">Nothing planned. Block a holiday, or a few hours of one day.</Text>
      ) : (
        <Rows>
          {entries.map(({ icon, title, detail, removal }, index) => (
            <View key={index} style={styles.entry}>
              <Icon name={icon} />
              <View style={layout.fill}>
                <Text variant="label">{title}</Text>
                <Text variant="detail">{detail}</Text>
              </View>
              <IconButton
                icon="trash-can-outline"
                label={`Remove time off: ${title}, ${detail}`}
                onPress={() => onChange(removal)}
                style={styles.remove}
              />
            </View>
          ))}
        </Rows>
      )}
      <View style={layout.wrap}>
        {['days', 'hours'].map((unit) => (
          <Button
            key={unit}
            small
            kind="secondary"
            title={`Add ${unit} off`}
            onPress={() => setAdding(unit)}
            style={styles.add}
          />
        ))}
      </View>
      {adding === 'days' && <HolidayDialog onAdd={addHoliday} onCancel={close} />}
      {adding === 'hours' && <PartDayDialog onAdd={addPartDay} onCancel={close} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { ...layout.row, gap: space.gap, paddingVertical: space.sm },
  remove: { marginRight: -10 },
  add: { flexGrow: 1, flexBasis: 130 },
});
