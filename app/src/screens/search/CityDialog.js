import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { CitySuggestions } from '../../components/form/CityField';
import { TextBox } from '../../components/form/TextBox';

export function CityDialog({ city, onChoose, onCancel }) {
  const [typed, setTyped] = useState('');
  const search = () => onChoose(typed.trim() || city);
  return (
    <Dialog title="City" confirmTitle="Search" onConfirm={search} onCancel={onCancel}>
      <TextBox
        label="City name"
        placeholder={city || 'Town or city'}
        icon="map-marker-outline"
        onChangeText={setTyped}
        onSubmitEditing={search}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <CitySuggestions text={typed} onPick={onChoose} />
      <Button kind="link" icon="earth" title="Any city" onPress={() => onChoose('')} />
    </Dialog>
  );
}
