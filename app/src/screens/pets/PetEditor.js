import { usePetQuery } from '../../api/pets';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { PetForm } from './PetForm';

/** With `from: 'Booking'`, a new pet goes back to that booking instead of to its own page. */
export default function PetEditor({ route, navigation }) {
  const { petId, from } = route.params ?? {};
  const query = usePetQuery(petId);

  function leave(saved) {
    if (petId) navigation.popTo('PetDetail', { petId });
    else if (from && navigation.getState().routes.some(({ name }) => name === from)) {
      navigation.popTo(from, { petId: saved.id }, { merge: true });
    } else navigation.replace('PetDetail', { petId: saved.id });
  }

  if (petId && !query.currentData) {
    return (
      <Screen title="Edit pet">
        <QueryState query={query} />
      </Screen>
    );
  }
  return <PetForm pet={query.currentData} onSaved={leave} onDeleted={navigation.popToTop} />;
}
