import { useListVisitsInfiniteQuery } from '../../api/appointments';
import { usePetQuery } from '../../api/pets';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { space } from '../../styles/theme';
import { PetRecord } from './PetRecord';
import { PetVisits } from './PetVisits';

/** An owner's pet, or a vet's patient: read-only, and only while a visit allows it. */
export default function PetDetail({ route, navigation }) {
  const { petId } = route.params;
  const isOwner = useCurrentUser()?.role === 'owner';
  const query = usePetQuery(petId);
  const upcoming = useListVisitsInfiniteQuery({ scope: 'upcoming', petId });
  const past = useListVisitsInfiniteQuery({ scope: 'past', petId, limit: 5 });
  const isGone = query.error?.status === 404;
  const ownPet = isOwner && !isGone && query.currentData;

  const edit = () => navigation.navigate('PetEditor', { petId });
  const book = () => navigation.navigate('VetSearch', { petId, species: ownPet.species });

  return (
    <Screen
      title={isOwner ? 'Pet profile' : 'Health details'}
      actions={
        ownPet && (
          <Button
            kind="link"
            icon="pencil-outline"
            title="Edit"
            onPress={edit}
            style={{ marginRight: space.sm }}
          />
        )
      }
      footer={ownPet && <Button icon="calendar-plus" title="Book a visit" onPress={book} />}
      onRefresh={() => Promise.all([query, upcoming, past].map(({ refetch }) => refetch()))}
    >
      {isGone && !isOwner ? (
        <EmptyState
          icon="lock-outline"
          title="Not available"
          message="A pet's health details are shared through a visit, unless it was cancelled or declined."
        />
      ) : (
        <QueryState query={query}>
          {(pet) => (
            <>
              <PetRecord pet={pet} />
              <PetVisits title="Upcoming visits" query={upcoming} none="Nothing booked." />
              <PetVisits title="Past visits" query={past} none="No past visits." />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
