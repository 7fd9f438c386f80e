import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_QUESTION_LENGTH } from '../../../../rules/assistant.js';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import { layout } from '../../styles/layout';
import { size, space } from '../../styles/theme';
import { SPECIES_LOOK } from '../../utils/species';

const FEW_QUESTIONS = 5;
const NO_PET = { id: null, name: 'No pet' };

export function Composer({ form, pets, petId, onChoosePet, questionsLeft }) {
  return (
    <>
      {pets.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled">
          <View role="radiogroup" aria-label="Which pet is it about?" style={layout.row}>
            {[...pets, NO_PET].map(({ id, name, species }) => (
              <Chip
                key={id}
                role="radio"
                title={name}
                icon={SPECIES_LOOK[species]?.icon}
                selected={id === petId}
                onPress={() => onChoosePet(id)}
              />
            ))}
          </View>
        </ScrollView>
      )}
      <View style={styles.row}>
        <TextField
          form={form}
          name="text"
          aria-label="Type your question"
          placeholder="Ask a question"
          hint={questionsLeft <= FEW_QUESTIONS && `Questions left today: ${questionsLeft}`}
          limit={MAX_QUESTION_LENGTH}
          multiline
          frameStyle={layout.fill}
          style={styles.input}
        />
        <Button title={form.refusal ? 'Retry' : 'Send'} busy={form.busy} onPress={form.submit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  input: { minHeight: size.control, maxHeight: 3 * size.control },
});
