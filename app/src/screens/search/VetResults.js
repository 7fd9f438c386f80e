import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useListPetsQuery } from '../../api/pets';
import { useSearchVetsQuery } from '../../api/vets';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { trackView } from './trackView';
import { VetCard } from './VetCard';

const FIRST_SCREENFUL = 5;
// Cards that only fly past are not in view.
const VIEWABILITY = { minimumViewTime: 250, itemVisiblePercentThreshold: 10 };

function emptyState({ applied, clear }) {
  if (!Object.values(applied).some(Boolean)) {
    return {
      icon: 'stethoscope',
      title: 'No vets are listed yet',
      message: 'Vets appear here once their licence has been checked.',
    };
  }
  return {
    icon: 'magnify',
    title: 'No vets match these filters',
    message: 'Try another day or a nearby city.',
    action: { title: 'Clear filters', onPress: clear },
  };
}

export function VetResults({ search, round, chosenId, onFirstVet, onOpen, onPick, onRefresh }) {
  const { applied, petId } = search;
  const query = useSearchVetsQuery(applied, round);
  const pet = useListPetsQuery(undefined, { skip: !petId }).data?.find(({ id }) => id === petId);

  const firstId = query.currentData?.pages[0].items[0]?.id;
  const { isLoading } = query;
  useEffect(() => {
    if (!isLoading) onFirstVet(firstId);
  }, [isLoading, firstId, onFirstVet]);

  const [view] = useState(() => trackView(FIRST_SCREENFUL));

  return (
    <PagedList
      query={{ ...query, refetch: onRefresh }}
      header={
        firstId && (
          <Text variant="detail">Verified vets{pet && ` for ${pet.name}`}, soonest first</Text>
        )
      }
      renderItem={(vet, index) => (
        <VetCard
          vet={vet}
          date={applied.date}
          chosen={vet.id === chosenId}
          index={index}
          view={view}
          onOpen={onOpen}
          onPick={onPick}
        />
      )}
      empty={emptyState(search)}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={view.note}
      initialNumToRender={FIRST_SCREENFUL}
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={16}
      onEndReachedThreshold={2}
      windowSize={5}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 0 },
});
