import { StyleSheet, View } from 'react-native';
import { useListVisitsInfiniteQuery } from '../../api/appointments';
import { PagedList } from '../../components/PagedList';
import { useScreenColumn } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { VisitCard } from '../../components/VisitCard';
import { space } from '../../styles/theme';

const NOTHING_PAST = {
  icon: 'history',
  title: 'No past visits',
  message: 'Finished, cancelled and declined visits are kept here.',
};

/** Tabs that stay put above a scrolling list of visits. */
export function VisitTabs(props) {
  return (
    <View style={[useScreenColumn(), styles.tabs]}>
      <Tabs label="Visits" {...props} />
    </View>
  );
}

export function VisitList({ scope, empty }) {
  const query = useListVisitsInfiniteQuery({ scope });
  return (
    <PagedList query={query} empty={empty} renderItem={(visit) => <VisitCard visit={visit} />} />
  );
}

export const PastVisits = () => <VisitList scope="past" empty={NOTHING_PAST} />;

const styles = StyleSheet.create({ tabs: { marginBottom: space.gap } });
