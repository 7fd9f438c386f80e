import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { bannerGradient, colors, radius, space } from '../../styles/theme';
import { partOfDay } from '../../utils/slots';
import { dateOf, formatDate, formatDay, onDevice } from '../../utils/time';

const greeting = () => `Good ${partOfDay(onDevice(Date.now()))}`;

function newsOf(visit) {
  if (!visit) return 'See real free times and book in seconds.';
  const day = formatDay(visit);
  const when = day === formatDate(dateOf(visit)) ? `on ${day}` : day.toLowerCase();
  return visit.status === 'confirmed'
    ? `${visit.pet.name}'s next visit is ${when}.`
    : `${visit.pet.name}'s visit ${when} is not confirmed yet.`;
}

export function Greeting({ nextVisit, onFindVet }) {
  const isWide = useIsWide();
  return (
    <LinearGradient
      colors={bannerGradient}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={[styles.banner, isWide && styles.roomy]}
    >
      <Text variant="headline" heading={2} color={colors.onPrimary}>
        {greeting()}
      </Text>
      <Text color={colors.onPrimary}>{newsOf(nextVisit)}</Text>
      <Button
        kind="light"
        icon="magnify"
        title="Find a vet"
        onPress={onFindVet}
        style={[styles.button, isWide && styles.shortButton]}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.card },
  roomy: { padding: space.lg },
  button: { marginTop: space.gap },
  shortButton: { alignSelf: 'flex-start', paddingHorizontal: space.lg },
});
