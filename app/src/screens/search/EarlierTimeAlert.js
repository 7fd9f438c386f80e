import { View } from 'react-native';
import { useSetSlotAlertMutation } from '../../api/slots';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useFlash } from '../../hooks/useFlash';
import { space } from '../../styles/theme';

export function EarlierTimeAlert({ vetId, on, fullyBooked }) {
  const [setAlert, { isLoading }] = useSetSlotAlertMutation();
  const flash = useFlash();
  const event = `if ${fullyBooked ? 'a' : 'an earlier'} time opens`;

  async function toggle() {
    const { error } = await setAlert({ vetId, on: !on });
    if (error) flash.failure(error);
  }

  return (
    <View style={{ alignItems: 'flex-start', marginBottom: -space.sm }}>
      {on && (
        <Text variant="detail" aria-live="polite">
          {`We'll tell you ${event}.`}
        </Text>
      )}
      <Button
        kind="link"
        icon={on ? 'bell-off-outline' : 'bell-plus-outline'}
        title={on ? 'Turn the alert off' : `Tell me ${event}`}
        busy={isLoading}
        onPress={toggle}
      />
    </View>
  );
}
