import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { itemsOf } from '../../api/api';
import { useListPetsQuery } from '../../api/pets';
import { useSearchVetsQuery } from '../../api/vets';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { space } from '../../styles/theme';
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

  const [firstInView, setFirstInView] = useState(0);
  const [lastInView, setLastInView] = useState(FIRST_SCREENFUL - 1);
  const noteView = useCallback(({ viewableItems }) => {
    if (viewableItems.length === 0) return;
    setFirstInView(viewableItems[0].index);
    setLastInView(viewableItems.at(-1).index);
  }, []);

  // The list reports its end only once for each length, and a fast scroll can outrun that.
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const needsMore = hasNextPage && lastInView + FIRST_SCREENFUL >= itemsOf(currentData).length;
  useEffect(() => {
    if (needsMore && !isFetching && !isError) fetchNextPage();
  }, [needsMore, isFetching, isError, fetchNextPage]);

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
          inView={index >= firstInView && index <= lastInView}
          onOpen={onOpen}
          onPick={onPick}
        />
      )}
      empty={emptyState(search)}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={noteView}
      initialNumToRender={FIRST_SCREENFUL}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      onEndReachedThreshold={2}
      windowSize={5}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.list}
    />
  );
}

// Cards carry their own margin, since the list leaves a `gap` out of its estimated lengths.
const styles = StyleSheet.create({
  list: { gap: 0, paddingHorizontal: 0 },
  header: { marginBottom: space.gap },
});
