import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../styles/layout';
import { colors, size, space, tones } from '../../styles/theme';
import { listSpecies } from '../../utils/species';
import { NextTimes } from './NextTimes';
import { SlotFollower } from './SlotFollower';

const CardFace = memo(function CardFace({ vet, slots, chosen, onOpen, onPick }) {
  const place = `${vet.clinicName}, ${vet.city}`;
  const species = listSpecies(vet.speciesTreated);
  return (
    <Card role="group" aria-label={vet.fullName} style={[styles.card, chosen && styles.chosen]}>
      <Touchable
        label={`${vet.fullName}, verified. ${place}. ${species}`}
        aria-current={chosen}
        onPress={() => onOpen(vet.id)}
        style={styles.vet}
      >
        <Avatar name={vet.fullName} photoId={vet.photoId} />
        <View style={layout.fill}>
          <View style={styles.name}>
            <Text variant="strong" style={layout.shrink}>
              {vet.fullName}
            </Text>
            <Icon name="check-decagram" size={size.smallIcon} color={tones.success.color} />
          </View>
          <Text variant="detail" color={colors.secondary}>
            {place}
          </Text>
          <DetailRow icon="paw">{species}</DetailRow>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      <NextTimes slots={slots} onPick={(slot) => onPick(vet.id, slot)} />
    </Card>
  );
});

export const VetCard = memo(function VetCard({ vet, date, index, view, ...face }) {
  const [slots, setSlots] = useState(vet.nextSlots);
  return (
    <>
      <CardFace vet={vet} slots={slots} {...face} />
      <SlotFollower vet={vet} date={date} index={index} view={view} onSlots={setSlots} />
    </>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md - 2,
    borderWidth: 2,
    borderColor: colors.card,
  },
  chosen: { borderColor: colors.primary },
  vet: { ...layout.row, gap: space.gap },
  name: { ...layout.row, gap: space.xs },
});
