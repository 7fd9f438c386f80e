import { SLOT_LENGTHS } from '../../../../rules/availability.js';
import { SelectInput } from '../../components/form/SelectInput';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

const OPTIONS = SLOT_LENGTHS.map((value) => ({ value, label: `${value} minutes` }));

export function SlotLength({ schedule, onChange }) {
  return (
    <Section title="Slot length">
      <SelectInput
        label="Slot length"
        options={OPTIONS}
        value={schedule.slotMinutes}
        onChange={(slotMinutes) => onChange({ slotMinutes })}
      />
      <Text variant="detail">How long each new visit lasts. Booked visits keep their length.</Text>
    </Section>
  );
}
