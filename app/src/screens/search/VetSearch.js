import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen, useScreenColumn } from '../../components/Screen';
import { useIsWide } from '../../hooks/useIsWide';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { SearchFilters } from './SearchFilters';
import { useSearchFilters } from './useSearchFilters';
import { useSearchRound } from './useSearchRound';
import { VetPage } from './VetPage';
import { VetResults } from './VetResults';

function Search({ route, navigation }) {
  const isWide = useIsWide();
  const column = useScreenColumn();
  const search = useSearchFilters(route.params);
  const [round, searchAgain] = useSearchRound();
  const [chosenId, setChosenId] = useState(null);
  const { petId, applied } = search;

  const openVet = useCallback(
    (vetId) =>
      isWide
        ? setChosenId(vetId)
        : navigation.navigate('VetProfile', { vetId, petId, date: applied.date }),
    [navigation, isWide, petId, applied.date],
  );
  const book = useCallback(
    (vetId, { startAt }) => navigation.navigate('Booking', { vetId, startAt, petId }),
    [navigation, petId],
  );

  return (
    <View style={[column, styles.columns]}>
      <View style={isWide ? styles.besideProfile : layout.fill}>
        <SearchFilters search={search} />
        <VetResults
          // Each search has a list of its own, so a slow earlier answer has nowhere to land.
          key={JSON.stringify([applied, round])}
          search={search}
          round={round}
          chosenId={isWide ? chosenId : null}
          onFirstVet={setChosenId}
          onOpen={openVet}
          onPick={book}
          onRefresh={searchAgain}
        />
      </View>
      {isWide && chosenId && (
        <ScrollView
          key={`${chosenId} ${applied.date}`}
          role="region"
          aria-label="Vet profile"
          style={layout.fill}
          contentContainerStyle={styles.profile}
        >
          <VetPage vetId={chosenId} date={applied.date} onPick={(slot) => book(chosenId, slot)} />
        </ScrollView>
      )}
    </View>
  );
}

export default function VetSearch(props) {
  return (
    <Screen title="Find a vet" scroll={false} wide={useIsWide()}>
      <Search {...props} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.md },
  besideProfile: { width: '45%', maxWidth: 440 },
  profile: { ...layout.stack, paddingTop: space.xs, paddingBottom: space.lg },
});
