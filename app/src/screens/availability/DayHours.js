import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { TimeInput } from '../../components/form/TimeField';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../styles/layout';
import { colors, size, space } from '../../styles/theme';
import { formatWeekday } from '../../utils/time';
import { formatRanges, nextRange } from './week';

function RangeInputs({ name, range, invalid, onChange, onRemove }) {
  const input = (key, label, isEnd) => (
    <View style={styles.time}>
      <TimeInput
        label={`${name} ${label}`}
        value={range[key]}
        isEnd={isEnd}
        invalid={invalid}
        onChange={(minute) => onChange({ ...range, [key]: minute })}
      />
    </View>
  );
  return (
    <View style={styles.range}>
      {input('startMinute', 'from')}
      {input('endMinute', 'until', true)}
      <IconButton
        icon="trash-can-outline"
        label={`Remove ${name}`}
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}

/** A weekday's hours, which open for editing. Pressing a closed day gives it its first hours. */
export function DayHours({ weekday, ranges, fault, expanded, onExpand, onChange, onCopy }) {
  const day = formatWeekday(weekday);
  const isClosed = ranges.length === 0;
  const isEditing = expanded && !isClosed;
  const summary = isClosed ? ['Closed'] : formatRanges(ranges);
  const addRange = () => onChange([...ranges, nextRange(ranges)]);

  function press() {
    if (isClosed) addRange();
    onExpand(!isEditing);
  }
  return (
    <FieldFrame error={fault} style={[styles.day, fault && styles.faulty]}>
      <Touchable
        label={`${day}: ${summary.join(', ')}`}
        accessibilityHint={isClosed ? 'Adds hours' : 'Edits these hours'}
        aria-expanded={isEditing}
        onPress={press}
        style={styles.heading}
      >
        <Text variant="strong" color={isClosed ? colors.quiet : undefined} style={styles.name}>
          {day}
        </Text>
        {!isEditing && (
          <Text variant="detail" color={isClosed ? undefined : colors.body} style={styles.summary}>
            {summary.join('\n')}
          </Text>
        )}
        <Icon name={isClosed ? 'plus' : isEditing ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isEditing && (
        <View style={layout.tightStack}>
          {ranges.map((range, index) => (
            <RangeInputs
              key={index}
              name={`${day} hours ${index + 1}`}
              range={range}
              invalid={Boolean(fault)}
              onChange={(changed) => onChange(ranges.map((old) => (old === range ? changed : old)))}
              onRemove={() => onChange(ranges.filter((other) => other !== range))}
            />
          ))}
          <View style={styles.actions}>
            <Button kind="link" icon="plus" title="Add hours" onPress={addRange} />
            <Button
              kind="link"
              icon="content-copy"
              title="Copy to other days"
              disabled={Boolean(fault)}
              onPress={onCopy}
            />
          </View>
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  day: { gap: 0 },
  faulty: { paddingBottom: space.gap },
  heading: { ...layout.row, minHeight: size.control, paddingVertical: space.sm },
  name: { flexGrow: 1 },
  summary: { flexShrink: 1, textAlign: 'right' },
  range: { ...layout.wrap, justifyContent: 'flex-end', rowGap: 0 },
  // Room for "09:00 AM": on the narrowest phones the bin moves to a line of its own.
  time: { flexGrow: 1, flexBasis: 124 },
  remove: { marginLeft: -space.sm, marginRight: -10 },
  actions: { ...layout.wrap, columnGap: space.md, rowGap: 0, marginTop: -space.xs },
});
