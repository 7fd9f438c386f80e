import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { colors } from '../../styles/theme';
import { formatZone, WEEK } from '../../utils/time';
import { CopyDayDialog } from './CopyDayDialog';
import { DayHours } from './DayHours';
import { Rows } from './Rows';
import { faultOn, formatRanges, rangesOn, USUAL_DAYS, withRanges, WORKING_WEEK } from './week';

function UsualWeeks({ onPick }) {
  return (
    <Card style={{ backgroundColor: colors.meadow }}>
      <Text variant="strong">Start with Monday to Friday</Text>
      <Text variant="detail" color={colors.heading}>
        Owners can&apos;t book you until you have hours. Pick a usual day, then adjust it.
      </Text>
      {USUAL_DAYS.map((ranges) => {
        const title = formatRanges(ranges).join(', ');
        return (
          <Button key={title} small kind="secondary" title={title} onPress={() => onPick(ranges)} />
        );
      })}
    </Card>
  );
}

export function WeeklyHours({ schedule, timezone, expandedDay, onExpand, onChange }) {
  const { rules } = schedule;
  const [copiedDay, setCopiedDay] = useState(null);
  const setRanges = (weekdays, ranges) => onChange({ rules: withRanges(rules, weekdays, ranges) });

  function copyTo(weekdays) {
    setRanges(weekdays, rangesOn(rules, copiedDay));
    setCopiedDay(null);
    onExpand(null);
  }
  return (
    <Section title="Weekly hours" action={<Text variant="detail">{formatZone(timezone)}</Text>}>
      {rules.length === 0 && <UsualWeeks onPick={(ranges) => setRanges(WORKING_WEEK, ranges)} />}
      <Rows>
        {WEEK.map((weekday) => (
          <DayHours
            key={weekday}
            weekday={weekday}
            ranges={rangesOn(rules, weekday)}
            fault={faultOn(schedule, weekday)}
            expanded={weekday === expandedDay}
            onExpand={(expanded) => onExpand(expanded ? weekday : null)}
            onChange={(ranges) => setRanges([weekday], ranges)}
            onCopy={() => setCopiedDay(weekday)}
          />
        ))}
      </Rows>
      {copiedDay !== null && (
        <CopyDayDialog
          weekday={copiedDay}
          ranges={rangesOn(rules, copiedDay)}
          onCopy={copyTo}
          onCancel={() => setCopiedDay(null)}
        />
      )}
    </Section>
  );
}
