import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetVisitQuery } from '../../api/appointments';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { VisitSummary } from '../../components/VisitCard';
import { layout } from '../../styles/layout';
import { size, space, tones, widths } from '../../styles/theme';
import { lacksVideoLink, nameOfVisit } from '../../utils/visits';
import { DecisionButtons, decisionsOn } from '../visits/DecisionButtons';

function Controls({ visit, actions, locked, justChanged }) {
  if (decisionsOn(visit).length > 0) {
    return (
      <View style={styles.decisions}>
        <DecisionButtons visit={visit} actions={actions} small disabled={locked} />
      </View>
    );
  }
  if (lacksVideoLink(visit)) {
    return (
      <View style={styles.flag}>
        <DetailRow icon="alert-outline" color={tones.warning.color}>
          No video link yet
        </DetailRow>
        <Button
          kind="secondary"
          small
          title="Add link"
          label={`Add link: ${nameOfVisit(visit)}`}
          disabled={locked}
          onPress={() => actions.ask('set-video-link', visit)}
        />
      </View>
    );
  }
  return justChanged ? (
    <View role="status" aria-live="polite" style={styles.told}>
      <DetailRow icon="check">{visit.owner.displayName} has been told.</DetailRow>
    </View>
  ) : null;
}

/** A visit with what its vet can do in one tap. While the list is `holding`, it keeps its height. */
export function DiaryCard({ row, holding, actions }) {
  const navigation = useNavigation();
  const [height, setHeight] = useState();
  // A held row outlives its place in the diary, so it asks what became of it.
  const { currentData: outcome } = useGetVisitQuery(row.id, { skip: !row.gone });
  const visit = actions.latest(outcome?.revision > row.visit.revision ? outcome : row.visit);

  return (
    <Card
      onLayout={({ nativeEvent }) => holding || setHeight(nativeEvent.layout.height)}
      style={holding && { height, overflow: 'hidden' }}
    >
      <Touchable
        onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
        style={styles.summary}
      >
        <VisitSummary visit={visit} />
        {visit.reason ? <Text numberOfLines={2}>{visit.reason}</Text> : null}
      </Touchable>
      <Controls
        visit={visit}
        actions={actions}
        locked={row.locked}
        justChanged={holding && actions.wasActedOn(visit)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  decisions: { alignSelf: 'flex-end', width: '100%', maxWidth: widths.dialog },
  flag: { ...layout.wrap, justifyContent: 'space-between' },
  told: { minHeight: size.touch, justifyContent: 'center' },
});
