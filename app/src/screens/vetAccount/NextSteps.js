import { StyleSheet, View } from 'react-native';
import { useGetAvailabilityQuery } from '../../api/availability';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { colors, space } from '../../styles/theme';

function NextStep({ icon, done, title, message, onPress }) {
  return (
    <Card onPress={onPress} style={styles.step}>
      <Avatar icon={done ? 'check' : icon} tint={done ? colors.meadow : colors.sand} />
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        <Text variant="detail">{message}</Text>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}

/** What a vet can prepare, so that they are bookable from the moment they are approved. */
export function NextSteps({ profile, navigation }) {
  const { data: schedule } = useGetAvailabilityQuery();
  const hasHours = schedule?.rules.length > 0;
  const hasIntroduction = Boolean(profile.photoId && profile.bio);

  return (
    <Section title={profile.verification === 'verified' ? 'Ready for owners' : 'Meanwhile'}>
      <NextStep
        icon="calendar-clock-outline"
        done={hasHours}
        title={hasHours ? 'Your hours are set' : 'Set your hours'}
        message="Owners can book them as soon as you're listed."
        onPress={() => navigation.navigate('Availability')}
      />
      <NextStep
        icon="account-edit-outline"
        done={hasIntroduction}
        title={hasIntroduction ? 'Your profile is ready' : 'Complete your profile'}
        message="A photo and a few words help owners choose."
        onPress={() => navigation.navigate('VetProfileEditor')}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ step: { ...layout.row, gap: space.gap } });
