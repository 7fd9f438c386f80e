import { useGetVisitQuery } from '../../api/appointments';
import { MoveNote } from '../../components/MoveNote';
import { Screen } from '../../components/Screen';
import { VetPage } from './VetPage';

/** `petId` and `replacesId` are only passed on to Booking. `date` is the day to open on. */
export default function VetProfile({ route, navigation }) {
  const { vetId, petId, replacesId, date } = route.params;
  const { currentData: moving } = useGetVisitQuery(replacesId, { skip: !replacesId });
  const book = ({ startAt }) =>
    navigation.navigate('Booking', { vetId, startAt, petId, replacesId });

  return (
    <Screen title={replacesId ? 'Move your visit' : 'Vet profile'}>
      {moving && <MoveNote visit={moving} />}
      <VetPage key={vetId} vetId={vetId} date={date} onPick={book} />
    </Screen>
  );
}
