import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFlash } from '../../hooks/useFlash';
import { layout } from '../../styles/layout';
import { widths } from '../../styles/theme';
import { Button } from '../Button';
import { FailureNote } from '../Callout';
import { Dialog } from '../Dialog';
import { DiscardGuard } from './DiscardGuard';

/** The footer of a tab while it has unsaved changes to `what`. Tabs keep them, so leaving only reminds. */
export function UnsavedBar({ what, busy, failure, onSave, onDiscard }) {
  const navigation = useNavigation();
  const flash = useFlash();
  const [asking, setAsking] = useState(false);

  useEffect(() => {
    if (busy) return undefined;
    const message = `The changes to your ${what} aren't saved yet.`;
    return navigation.addListener('blur', () => flash.failure({ message }));
  }, [navigation, flash, what, busy]);

  return (
    <>
      <FailureNote failure={failure} />
      <View style={styles.buttons}>
        <Button kind="secondary" title="Undo" disabled={busy} onPress={() => setAsking(true)} />
        <Button title="Save changes" busy={busy} onPress={onSave} style={styles.save} />
      </View>
      <DiscardGuard when={!busy} />
      <Dialog
        visible={asking}
        title="Undo your changes?"
        message={`This goes back to the ${what} you last saved.`}
        cancelTitle="Keep editing"
        confirmTitle="Undo changes"
        destructive
        onConfirm={onDiscard}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { ...layout.row, justifyContent: 'flex-end' },
  save: { flex: 1, maxWidth: widths.dialog },
});
