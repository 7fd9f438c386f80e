import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Callout } from '../../components/Callout';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../styles/layout';
import { size, tones } from '../../styles/theme';
import { formatDayAndTime } from '../../utils/time';

const nameOf = (visit) => [visit.petName, formatDayAndTime(visit)].filter(Boolean).join(', ');

/** Booked visits that the saved hours do not cover. Each opens, to be kept or cancelled. */
export function VisitsOutside({ visits }) {
  const navigation = useNavigation();
  if (visits.length === 0) return null;
  const isOne = visits.length === 1;

  return (
    <Callout
      tone="warning"
      title={`${isOne ? '1 visit lies' : `${visits.length} visits lie`} outside your hours`}
      message={
        isOne ? 'It stays booked unless you cancel it.' : 'They stay booked unless you cancel them.'
      }
    >
      {visits.map((visit) => (
        <Touchable
          key={visit.id}
          onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
          style={styles.visit}
        >
          <Text variant="label" style={layout.fill}>
            {nameOf(visit)}
          </Text>
          <Icon name="chevron-right" color={tones.warning.color} />
        </Touchable>
      ))}
    </Callout>
  );
}

/** The short form, for visits that unsaved changes would leave outside. */
export function VisitsLeftOutside({ visits: [first, ...others] }) {
  if (!first) return null;
  const names = others.length > 0 ? `${nameOf(first)} and ${others.length} more` : nameOf(first);
  return <Callout tone="warning" message={`Outside these hours, but still booked: ${names}`} />;
}

const styles = StyleSheet.create({ visit: { ...layout.row, minHeight: size.touch } });
