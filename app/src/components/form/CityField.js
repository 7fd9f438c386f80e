import { View } from 'react-native';
import { useSuggestCitiesQuery } from '../../api/cities';
import { useDebounced } from '../../hooks/useDebounced';
import { layout } from '../../styles/layout';
import { Chip } from '../Chip';
import { TextField } from './TextField';
import { useField } from './useField';

const MOST_SUGGESTIONS = 4;

/** Cities with a verified vet that match `text`. */
export function CitySuggestions({ text, onPick }) {
  const typed = text.trim();
  const { data = [] } = useSuggestCitiesQuery(useDebounced(typed));
  if (data.length === 0 || data.includes(typed)) return null;
  return (
    <View role="group" aria-label="Cities with vets" style={layout.wrap}>
      {data.slice(0, MOST_SUGGESTIONS).map((city) => (
        <Chip key={city} icon="map-marker-outline" title={city} onPress={() => onPick(city)} />
      ))}
    </View>
  );
}

export function CityField({ form, name = 'city', label = 'City', ...props }) {
  const { value, onChange } = useField(form, name);
  return (
    <TextField
      form={form}
      name={name}
      label={label}
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    >
      <CitySuggestions text={value ?? ''} onPick={onChange} />
    </TextField>
  );
}
