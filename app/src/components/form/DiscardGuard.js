import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Dialog } from '../Dialog';

/** While `when` holds, asks before the screen is closed. */
export function DiscardGuard({ when }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(when, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (!when || Platform.OS !== 'web') return undefined;
    const warn = (event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [when]);

  function discard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }
  return (
    <Dialog
      visible={Boolean(blockedAction)}
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      cancelTitle="Keep editing"
      confirmTitle="Discard"
      destructive
      onConfirm={discard}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
