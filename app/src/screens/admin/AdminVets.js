import { useState } from 'react';
import { useListReviewedVetsInfiniteQuery } from '../../api/adminVets';
import { TextBox } from '../../components/form/TextBox';
import { useDebounced } from '../../hooks/useDebounced';
import { VetRecords } from './VetRecords';

const NONE_LISTED = {
  icon: 'stethoscope',
  title: 'No vets yet',
  message: 'A vet appears here once you approve their application.',
};

export default function AdminVets() {
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const query = useListReviewedVetsInfiniteQuery({ q });

  const noMatch = {
    icon: 'magnify',
    title: 'No vets match',
    message: 'Vets who still wait for approval are under Applications.',
    action: { title: 'Clear search', onPress: () => setTyped('') },
  };
  const search = (
    <TextBox
      icon="magnify"
      label="Search vets"
      placeholder="Name, clinic or city"
      autoCorrect={false}
      enterKeyHint="search"
      value={typed}
      onChangeText={setTyped}
    />
  );
  return (
    <VetRecords title="Vets" query={query} header={search} empty={q ? noMatch : NONE_LISTED} />
  );
}
