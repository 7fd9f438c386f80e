import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { epochOf } from '../../../../rules/time.js';
import { useReadCalendarFileMutation } from '../../api/appointments';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useFlash } from '../../hooks/useFlash';
import { layout } from '../../styles/layout';
import { saveCalendarFile } from '../../utils/saveCalendarFile';
import { isOpen } from '../../utils/visits';

const NOT_SHARED = { message: "The calendar file couldn't be opened on this device." };

export const isUpcoming = (visit) => isOpen(visit) && Date.now() < epochOf(visit.endAt);

function AddToCalendar({ visit, ...props }) {
  const [readCalendarFile, { isLoading }] = useReadCalendarFileMutation();
  const flash = useFlash();

  async function add() {
    const { data, error } = await readCalendarFile(visit.id);
    if (error) return flash.failure(error);
    await saveCalendarFile('vet-visit.ics', data).catch(() => flash.failure(NOT_SHARED));
  }
  return (
    <Button
      icon="calendar-plus"
      title="Add to calendar"
      busy={isLoading}
      onPress={add}
      {...props}
    />
  );
}

/** Calendar, Move and Cancel. */
export function VisitOptions({ visit, role, actions }) {
  const navigation = useNavigation();
  const { id, vetId, petId } = visit;
  const option = { kind: 'secondary', small: true, style: styles.option };
  // Inside the cutoff an owner still looks for Cancel, so it stays and says what to do.
  const showsCancel =
    visit.actions.includes('cancel') ||
    (role === 'owner' && visit.status === 'confirmed' && isUpcoming(visit));

  return (
    <View style={styles.options}>
      {isUpcoming(visit) && <AddToCalendar visit={visit} {...option} />}
      {visit.actions.includes('move') && (
        <Button
          {...option}
          icon="calendar-arrow-right"
          title="Move visit"
          onPress={() => navigation.navigate('VetProfile', { vetId, petId, replacesId: id })}
        />
      )}
      {showsCancel && (
        <Button
          {...option}
          kind="dangerOutline"
          title={visit.status === 'requested' ? 'Cancel request' : 'Cancel visit'}
          onPress={() => actions.ask('cancel', visit)}
        />
      )}
      {role === 'owner' && visit.status === 'confirmed' && visit.actions.includes('cancel') && (
        <Text variant="detail" center style={styles.hint}>
          You can cancel or move this visit up to 2 hours before it starts.
        </Text>
      )}
    </View>
  );
}

/** The same vet and pet, or another vet when this one can't be booked. */
export function BookAgain({ visit: { vet, pet } }) {
  const navigation = useNavigation();
  const forPet = pet.id && { petId: pet.id };
  return vet.listed ? (
    <Button
      title="Book again"
      onPress={() => navigation.navigate('VetProfile', { vetId: vet.id, ...forPet })}
    />
  ) : (
    <Button
      title="Find another vet"
      onPress={() =>
        navigation.navigate('VetSearch', forPet && { ...forPet, species: pet.species })
      }
    />
  );
}

const styles = StyleSheet.create({
  options: { ...layout.wrap, alignItems: 'stretch' },
  hint: { width: '100%' },
  option: { flexGrow: 1, flexBasis: 160 },
});
