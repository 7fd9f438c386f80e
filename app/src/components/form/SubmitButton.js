import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Button } from '../Button';
import { FailureNote } from '../Callout';

/** A form's main button, under the reason its last submit failed. */
export function SubmitButton({ form, ...button }) {
  return (
    <View style={layout.tightStack}>
      <FailureNote failure={form.failure} />
      <Button busy={form.busy} onPress={form.submit} {...button} />
    </View>
  );
}
