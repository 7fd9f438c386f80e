import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { useScreenColumn } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { space } from '../../styles/theme';
import { useVisitActions } from '../visits/useVisitActions';
import { DiaryCard } from './DiaryCard';
import { useSteadyRows } from './useSteadyRows';

/** The rows that `rowsOf` makes of the diary, with their actions. */
export function DiaryList({ query, rowsOf, header, empty }) {
  const { currentData: diary, fulfilledTimeStamp: readAt } = query;
  // A toast would hide the next visit's buttons; the card says what happened.
  const actions = useVisitActions({ quiet: true });
  const liveRows = useMemo(() => (diary ? rowsOf(diary, readAt) : []), [diary, readAt, rowsOf]);
  const { rows, holding } = useSteadyRows(liveRows, actions.engaged);
  const column = useScreenColumn();
  const refreshControl = usePullToRefresh(query.refetch);

  function renderRow({ item: row }) {
    if (row.visit) return <DiaryCard row={row} holding={holding} actions={actions} />;
    if (row.note) return <Text variant="detail">{row.note}</Text>;
    return (
      <Text variant="strong" heading={2} style={styles.heading}>
        {row.count ? `${row.heading} (${row.count})` : row.heading}
      </Text>
    );
  }
  return (
    <>
      <FlatList
        data={rows}
        renderItem={renderRow}
        windowSize={7}
        refreshControl={refreshControl}
        contentContainerStyle={[column, styles.content]}
        ListHeaderComponent={header || null}
        ListEmptyComponent={
          <QueryState query={query}>{() => <EmptyState {...empty} />}</QueryState>
        }
      />
      {actions.dialog}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.gap, paddingBottom: space.md },
  heading: { marginTop: space.xs, marginBottom: -space.xs },
});
