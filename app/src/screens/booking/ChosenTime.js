import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { SlotPicker } from '../../components/slots/SlotPicker';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { colors, space } from '../../styles/theme';
import { dateOf, formatDeviceTime, formatSpan, formatZone } from '../../utils/time';
import { addressOf } from '../../utils/vets';

/** When, with whom and where. The time is changed in place, so nothing else is lost. */
export function ChosenTime({ vet, slot, answer, changing, onToggle, onPick }) {
  const deviceTime = slot && formatDeviceTime(slot);
  return (
    <Card>
      <View style={styles.summary}>
        <Avatar name={vet.fullName} photoId={vet.photoId} />
        <View style={layout.fill}>
          <Text variant="strong">{slot ? formatSpan(slot) : 'Choose a time'}</Text>
          <Text variant="detail" color={colors.secondary}>
            {vet.fullName}
          </Text>
        </View>
        {slot && (
          <Button
            kind="link"
            title={changing ? 'Keep' : 'Change'}
            label={changing ? 'Keep this time' : 'Change time'}
            onPress={onToggle}
          />
        )}
      </View>
      {changing || !slot ? (
        <SlotPicker answer={answer} initialDate={slot && dateOf(slot)} onPick={onPick} />
      ) : (
        <View style={styles.details}>
          {deviceTime && (
            <DetailRow icon="earth">{`${formatZone(answer.timezone)} · ${deviceTime}`}</DetailRow>
          )}
          <DetailRow icon="map-marker-outline">{`${vet.clinicName}, ${addressOf(vet)}`}</DetailRow>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { ...layout.row, gap: space.gap },
  details: { gap: space.xs },
});
