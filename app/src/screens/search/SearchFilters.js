import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BOOKING_WINDOW_DAYS } from '../../../../rules/limits.js';
import { Chip } from '../../components/Chip';
import { TextBox } from '../../components/form/TextBox';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { SPECIES_OPTIONS } from '../../utils/species';
import { addDays, formatRelativeDate, today } from '../../utils/time';
import { ChoiceFilter } from './ChoiceFilter';
import { CityDialog } from './CityDialog';

const dayOptions = () =>
  Array.from({ length: BOOKING_WINDOW_DAYS + 1 }, (_, days) => addDays(today(), days)).map(
    (date) => ({ value: date, label: formatRelativeDate(date) }),
  );

export function SearchFilters({ search: { text, applied, change } }) {
  const [askingCity, setAskingCity] = useState(false);
  const city = applied.city || 'Any city';

  function chooseCity(chosen) {
    setAskingCity(false);
    change({ city: chosen });
  }

  return (
    <View role="search" style={styles.filters}>
      <TextBox
        label="Name, clinic or service"
        placeholder="Name, clinic or service"
        icon="magnify"
        value={text}
        onChangeText={(typed) => change({ text: typed })}
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          text !== '' && (
            <IconButton icon="close" label="Clear text" onPress={() => change({ text: '' })} />
          )
        }
      />
      <View style={styles.chips}>
        <Chip
          icon="map-marker-outline"
          title={city}
          label={`City: ${city}`}
          selected={Boolean(applied.city)}
          onPress={() => setAskingCity(true)}
          style={styles.chip}
        />
        <ChoiceFilter
          name="Species"
          icon="paw"
          any="Any pet"
          options={SPECIES_OPTIONS}
          value={applied.species}
          onChange={(species) => change({ species })}
          style={styles.chip}
        />
        <ChoiceFilter
          name="Day"
          icon="calendar"
          any="Any day"
          options={dayOptions()}
          value={applied.date}
          onChange={(date) => change({ date })}
          style={styles.chip}
        />
      </View>
      {askingCity && (
        <CityDialog
          city={applied.city}
          onChoose={chooseCity}
          onCancel={() => setAskingCity(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.gap, paddingTop: space.xs, paddingBottom: space.sm },
  chips: { ...layout.wrap, gap: 6 },
  chip: { paddingHorizontal: 10 },
});
