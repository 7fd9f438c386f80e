import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useGetAvailabilityQuery } from '../../api/availability';
import { useGetOwnVetProfileQuery } from '../../api/ownVetProfile';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';

const NOT_LISTED = {
  tone: 'warning',
  title: 'You are not listed at the moment',
  message: "Owners can't find you, and you can't confirm requests. Your visits are still here.",
  action: 'See why',
  screen: 'VetPending',
};

const NO_HOURS = {
  icon: 'calendar-clock',
  title: 'Set your hours to get bookings',
  message: 'Owners can see your profile, but it has no times to book.',
  action: 'Set your hours',
  screen: 'Availability',
};

/** Why owners can't book this vet, or null when they can. */
export function useListingProblem() {
  const { data: profile } = useGetOwnVetProfileQuery();
  const { data: availability } = useGetAvailabilityQuery();
  if (profile && profile.verification !== 'verified') return NOT_LISTED;
  return availability?.rules.length === 0 ? NO_HOURS : null;
}

export function ListingNote({ problem: { action, screen, ...note } }) {
  const navigation = useNavigation();
  return (
    <Callout {...note}>
      <Button
        small
        title={action}
        onPress={() => navigation.navigate(screen)}
        style={styles.action}
      />
    </Callout>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start' } });
