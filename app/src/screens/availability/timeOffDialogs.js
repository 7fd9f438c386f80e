import { useWatch } from 'react-hook-form';
import { timeOffSchema } from '../../../../rules/availability.js';
import { Dialog } from '../../components/Dialog';
import { DateField } from '../../components/form/DateField';
import { TimeField } from '../../components/form/TimeField';
import { useServerForm } from '../../hooks/useServerForm';
import { holidaySchema, oldestLiveDate, upcomingDate } from './timeOff';

const partDaySchema = timeOffSchema.shape({ date: upcomingDate('Date') });
const LUNCH_HOUR = { startMinute: 12 * 60, endMinute: 13 * 60 };

export function HolidayDialog({ onAdd, onCancel }) {
  const form = useServerForm({
    schema: holidaySchema,
    defaultValues: { first: null, last: null },
    onSubmit: onAdd,
  });
  const first = useWatch({ control: form.control, name: 'first' });

  return (
    <Dialog title="Days off" confirmTitle="Add" onConfirm={form.submit} onCancel={onCancel}>
      <DateField form={form} name="first" label="First day" min={oldestLiveDate()} />
      <DateField
        form={form}
        name="last"
        label="Last day"
        hint="Leave this empty for a single day."
        min={first ?? oldestLiveDate()}
        optional
      />
    </Dialog>
  );
}

export function PartDayDialog({ onAdd, onCancel }) {
  const form = useServerForm({
    schema: partDaySchema,
    defaultValues: { date: null, ...LUNCH_HOUR },
    onSubmit: onAdd,
  });

  return (
    <Dialog title="Hours off" confirmTitle="Add" onConfirm={form.submit} onCancel={onCancel}>
      <DateField form={form} name="date" label="Date" min={oldestLiveDate()} />
      <TimeField form={form} name="startMinute" label="From" />
      <TimeField form={form} name="endMinute" label="Until" isEnd />
    </Dialog>
  );
}
