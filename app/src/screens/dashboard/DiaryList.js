import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { space } from '../../styles/theme';
import { useVisitActions } from '../visits/useVisitActions';
import { DiaryCard } from './DiaryCard';
import { useSteadyRows } from './useSteadyRows';

/** The rows that `rowsOf` makes of the diary, with their actions. */
export function DiaryList({ query, rowsOf, header, empty }) {
  const { currentData: diary, fulfilledTimeStamp: readAt } = query;
  const actions = useVisitActions();
  const liveRows = useMemo(() => (diary ? rowsOf(diary, readAt) : []), [diary, readAt, rowsOf]);
  const { rows, holding } = useSteadyRows(liveRows, actions.engaged);

  function renderRow(row) {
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
      <PagedList query={query} items={rows} renderItem={renderRow} header={header} empty={empty} />
      {actions.dialog}
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.xs, marginBottom: -space.xs } });
