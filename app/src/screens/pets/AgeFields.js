import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { today } from '../../utils/time';

/** A birth date or an estimate. Only the one on show is saved. */
export function AgeFields({ form, byEstimate, onSwitch }) {
  return (
    <View>
      {byEstimate ? (
        <TextField
          form={form}
          name="estimatedAgeYears"
          label="Estimated age in years"
          inputMode="decimal"
          optional
        />
      ) : (
        <DateField form={form} name="birthDate" label="Birth date" max={today()} optional />
      )}
      <Button
        kind="link"
        title={byEstimate ? 'Give a birth date instead' : 'Not sure? Estimate the age'}
        onPress={() => onSwitch(!byEstimate)}
        style={{ alignSelf: 'flex-start' }}
      />
    </View>
  );
}
