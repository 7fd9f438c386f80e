import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Pill } from '../../components/Pill';
import { ProfileHeading } from '../../components/ProfileHeading';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { colors } from '../../styles/theme';
import { formatAge, formatKind, SEX_LABELS } from '../../utils/pets';
import { formatFullDate } from '../../utils/time';

function Fact({ text, ...row }) {
  return <DetailRow {...row}>{text || <Text color={colors.quiet}>None recorded</Text>}</DetailRow>;
}

export function PetRecord({ pet }) {
  const age = formatAge(pet);
  return (
    <>
      <ProfileHeading {...pet} subtitle={formatKind(pet)}>
        {age && <Pill icon="cake-variant-outline" title={age} />}
        {pet.sex !== 'unknown' && <Pill title={SEX_LABELS[pet.sex]} />}
        {pet.weightKg != null && <Pill icon="weight" title={`${pet.weightKg} kg`} />}
      </ProfileHeading>
      <Section title="Health">
        <Card>
          <Fact
            icon="alert-circle-outline"
            label="Allergies"
            color={pet.allergies.length > 0 ? colors.danger : undefined}
            text={pet.allergies.join('\n')}
          />
          <Fact icon="heart-pulse" label="Conditions" text={pet.conditions.join('\n')} />
          <Fact icon="pill" label="Medications" text={pet.medications.join('\n')} />
          <Fact icon="needle" label="Vaccination notes" text={pet.vaccinationNotes} />
          {pet.birthDate && (
            <Fact icon="calendar" label="Born" text={formatFullDate(pet.birthDate)} />
          )}
        </Card>
      </Section>
    </>
  );
}
