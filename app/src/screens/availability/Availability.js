import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetAvailabilityQuery, usePreviewAvailabilityQuery } from '../../api/availability';
import { UnsavedBar } from '../../components/form/UnsavedBar';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useDebounced } from '../../hooks/useDebounced';
import { useFlash } from '../../hooks/useFlash';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { OwnersView } from './OwnersView';
import { SlotLength } from './SlotLength';
import { TimeOffList } from './TimeOffList';
import { useScheduleDraft } from './useScheduleDraft';
import { VisitsLeftOutside, VisitsOutside } from './VisitsOutside';
import { faultOn, firstFaultyDay } from './week';
import { WeeklyHours } from './WeeklyHours';

function usePreview(schedule) {
  const settled = useDebounced(schedule);
  return usePreviewAvailabilityQuery(settled, { skip: firstFaultyDay(settled) !== undefined });
}

function Editor({ saved, onRefresh }) {
  const draft = useScheduleDraft(saved);
  const { schedule, change } = draft;
  const preview = usePreview(schedule);
  const flash = useFlash();
  const scroller = useRef(null);
  const [expandedDay, setExpandedDay] = useState(null);
  const [refusedDay, setRefusedDay] = useState();

  const faultyDay = firstFaultyDay(schedule);
  const isSound = faultyDay === undefined;
  const fault = refusedDay !== undefined && faultOn(schedule, refusedDay);
  const newlyOutside = (preview.data?.visitsOutsideHours ?? []).filter(
    ({ id }) => isSound && !saved.visitsOutsideHours.some((known) => known.id === id),
  );

  async function save() {
    setRefusedDay(faultyDay);
    if (isSound && !(await draft.save())) return;
    if (isSound) flash.success('Availability saved');
    setExpandedDay(faultyDay);
    scroller.current?.scrollTo({ y: 0 });
  }

  const footer = draft.isDirty && (
    <>
      <VisitsLeftOutside visits={newlyOutside} />
      <UnsavedBar
        what="availability"
        busy={draft.busy}
        failure={fault ? { message: fault } : draft.refusal}
        onSave={save}
        onDiscard={draft.discard}
      />
    </>
  );
  return (
    <Screen title="Availability" wide footer={footer} scrollRef={scroller} onRefresh={onRefresh}>
      <VisitsOutside visits={saved.visitsOutsideHours} />
      <View style={styles.columns}>
        <View style={styles.column}>
          <WeeklyHours
            schedule={schedule}
            timezone={saved.timezone}
            expandedDay={expandedDay}
            onExpand={setExpandedDay}
            onChange={change}
          />
          <SlotLength schedule={schedule} onChange={change} />
          <TimeOffList schedule={schedule} onChange={change} />
        </View>
        <View style={styles.column}>
          <OwnersView preview={preview} isSound={isSound} isDraft={draft.isDirty} />
        </View>
      </View>
    </Screen>
  );
}

export default function Availability() {
  const query = useGetAvailabilityQuery();
  if (query.currentData) return <Editor saved={query.currentData} onRefresh={query.refetch} />;
  return (
    <Screen title="Availability" wide>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { ...layout.wrap, alignItems: 'flex-start', columnGap: space.lg, rowGap: space.md },
  column: { ...layout.stack, flexGrow: 1, flexShrink: 1, flexBasis: 380, maxWidth: '100%' },
});
