import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useUploadPhotoMutation } from '../../api/files';
import { layout } from '../../styles/layout';
import { colors, radius, space } from '../../styles/theme';
import { preparePhoto } from '../../utils/preparePhoto';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Photo } from '../Photo';
import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

const PREVIEW = 80;

/** Picks, compresses and uploads a photo, and holds its id. `purpose` is the files API's. */
export function PhotoField({ form, name, purpose, icon = 'camera-outline', ...frame }) {
  const { value, onChange, error } = useField(form, name);
  const [upload, { isLoading }] = useUploadPhotoMutation();
  const [problem, setProblem] = useState(null);
  // Only administrators may read a licence back.
  const isLicence = purpose === 'license';
  const isRound = purpose === 'pet' || purpose === 'profile';

  async function store(file) {
    const { data, error: failure } = await upload({ purpose, file });
    if (failure) setProblem(failure.fields?.file ?? failure.message);
    else onChange(data.id);
    return !failure;
  }

  async function choose(source) {
    setProblem(null);
    const file = await preparePhoto(source).catch(({ message }) => setProblem(message));
    if (file) form.waitFor(store(file));
  }

  return (
    <FieldFrame
      {...frame}
      error={problem ?? error}
      hint={isLicence && value ? 'Photo attached.' : frame.hint}
    >
      <View role="group" aria-label={frame.label} style={styles.row}>
        <Photo id={isLicence ? null : value} style={[styles.preview, isRound && styles.round]}>
          <Icon name={isLicence && value ? 'file-check-outline' : icon} size={32} />
        </Photo>
        <View style={[layout.wrap, layout.fill]}>
          <Button
            small
            kind="secondary"
            icon="image-outline"
            title={value ? 'Change photo' : 'Choose photo'}
            busy={isLoading}
            onPress={() => choose({ camera: false })}
          />
          {Platform.OS !== 'web' && (
            <Button
              small
              kind="secondary"
              icon="camera-outline"
              title="Take photo"
              disabled={isLoading}
              onPress={() => choose({ camera: true })}
            />
          )}
          {value && frame.optional ? (
            <Button
              kind="link"
              title="Remove"
              label="Remove photo"
              onPress={() => onChange(null)}
            />
          ) : null}
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: space.md },
  preview: {
    width: PREVIEW,
    height: PREVIEW,
    borderRadius: radius.control,
    backgroundColor: colors.stone,
  },
  round: { borderRadius: PREVIEW / 2 },
});
