import { useVetQuery } from '../../api/vets';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Pill } from '../../components/Pill';
import { ProfileHeading } from '../../components/ProfileHeading';
import { QueryState } from '../../components/QueryState';
import { Skeleton } from '../../components/Skeleton';
import { SlotPicker } from '../../components/slots/SlotPicker';
import { Text } from '../../components/Text';
import { useLiveSlots } from '../../hooks/useLiveSlots';
import { slotsOf } from '../../utils/slots';
import { EarlierTimeAlert } from './EarlierTimeAlert';
import { PickerSkeleton } from './PickerSkeleton';
import { VetDetails } from './VetDetails';

const LONGEST_PILL = 24;

/** A vet's profile and free times: a screen on a phone, and beside the results on a wide one. */
export function VetPage({ vetId, date, onPick }) {
  const { vet, ...profile } = useVetQuery(vetId);
  const slots = useLiveSlots(vetId);

  if ([profile, slots].some(({ error }) => error?.status === 404)) {
    return (
      <EmptyState
        icon="account-off-outline"
        title="This vet isn't listed"
        message="They can't be booked at the moment. Please choose another vet."
      />
    );
  }
  if (!vet) return <QueryState query={profile} />;

  const { yearsPractice: years, feeNote } = vet;
  return (
    <>
      <ProfileHeading
        name={vet.fullName}
        photoId={vet.photoId}
        subtitle={`${vet.clinicName}, ${vet.city}`}
      >
        <Pill tone="success" icon="check-decagram" title="Verified" />
        {years > 0 && <Pill title={`${years} ${years === 1 ? 'year' : 'years'} in practice`} />}
        {feeNote?.length <= LONGEST_PILL && <Pill title={feeNote} />}
      </ProfileHeading>
      <Card>
        <Text variant="strong" heading={2}>
          Choose a time
        </Text>
        <QueryState query={slots} loading={<PickerSkeleton />}>
          {(answer) => (
            <>
              <SlotPicker answer={answer} initialDate={date} onPick={onPick} />
              <EarlierTimeAlert
                vetId={vetId}
                on={answer.alertOn}
                fullyBooked={slotsOf(answer).length === 0}
              />
            </>
          )}
        </QueryState>
      </Card>
      <QueryState query={profile} loading={<Skeleton cards={1} />}>
        {(whole) => <VetDetails vet={whole} />}
      </QueryState>
    </>
  );
}
