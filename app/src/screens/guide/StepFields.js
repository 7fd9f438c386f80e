import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { MAX_STEP_LENGTH, MAX_STEPS } from '../../../../rules/guide.js';
import { selectIsUploading } from '../../api/files';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldFrame } from '../../components/form/FieldFrame';
import { PhotoField } from '../../components/form/PhotoField';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../styles/layout';

export const BLANK_STEP = { text: '', imageId: null };

export function StepFields({ form }) {
  const { fields, append, move, remove } = useFieldArray({ control: form.control, name: 'steps' });
  // An upload lands in the position that it started from, so steps keep their places meanwhile.
  const uploading = useSelector(selectIsUploading);
  const last = fields.length - 1;

  return (
    <FieldFrame error={form.formState.errors.steps?.message}>
      <View style={layout.stack}>
        {fields.map(({ id }, index) => (
          <Card key={id}>
            <TextField
              form={form}
              name={`steps.${index}.text`}
              label={`Step ${index + 1}`}
              limit={MAX_STEP_LENGTH}
              multiline
            />
            <PhotoField
              form={form}
              name={`steps.${index}.imageId`}
              label={`Picture for step ${index + 1}`}
              purpose="guide"
              optional
            />
            <View style={[layout.row, { justifyContent: 'flex-end' }]}>
              <IconButton
                icon="arrow-up"
                label={`Move step ${index + 1} up`}
                disabled={uploading || index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={`Move step ${index + 1} down`}
                disabled={uploading || index === last}
                onPress={() => move(index, index + 1)}
              />
              <IconButton
                icon="trash-can-outline"
                label={`Remove step ${index + 1}`}
                disabled={uploading || last === 0}
                onPress={() => remove(index)}
              />
            </View>
          </Card>
        ))}
        <Button
          kind="secondary"
          icon="plus"
          title="Add a step"
          disabled={fields.length >= MAX_STEPS}
          onPress={() => append(BLANK_STEP)}
        />
      </View>
    </FieldFrame>
  );
}
