import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { layout } from '../styles/layout';
import { colors, space, tones } from '../styles/theme';
import { formatDay, formatDeviceTime, formatTime } from '../utils/time';
import { isOpen, moveSentence, shownStatus, VISIT_TYPE_LOOK } from '../utils/visits';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { DetailRow } from './DetailRow';
import { Pill } from './Pill';
import { StatusPill } from './StatusPill';
import { Text } from './Text';

const FINER_STATUSES = {
  expired: { title: 'Expired', icon: 'timer-sand-complete', tone: 'muted' },
  moved: { title: 'Moved', icon: 'calendar-arrow-right', tone: 'muted' },
};

export function VisitStatus({ visit }) {
  const status = shownStatus(visit);
  const finer = FINER_STATUSES[status];
  return finer ? <Pill {...finer} /> : <StatusPill status={status} />;
}

/** An owner looks for the vet's name, and a vet for the patient's. */
function headingFor(role, { vet, pet, owner }) {
  if (role === 'vet')
    return { avatar: pet, name: pet.name, icon: 'account', with: owner.displayName };
  const avatar = { name: vet.fullName, photoId: vet.photoId };
  return { avatar, name: vet.fullName, icon: 'paw', with: pet.name };
}

function Caution({ icon, children }) {
  return (
    <DetailRow icon={icon} color={tones.warning.color}>
      {children}
    </DetailRow>
  );
}

/** Who, when and how, without a frame. */
export function VisitSummary({ visit }) {
  const role = useCurrentUser()?.role;
  const heading = headingFor(role, visit);
  const type = VISIT_TYPE_LOOK[visit.visitType];
  const deviceTime = formatDeviceTime(visit);
  const move = moveSentence(visit);

  return (
    <>
      <View style={styles.top}>
        <Avatar {...heading.avatar} />
        <View style={styles.heading}>
          <View style={styles.names}>
            <Text variant="strong">{heading.name}</Text>
            <DetailRow icon={heading.icon} color={colors.secondary}>
              {heading.with}
            </DetailRow>
          </View>
          <VisitStatus visit={visit} />
        </View>
      </View>
      <View style={styles.details}>
        <DetailRow icon="calendar">{formatDay(visit)}</DetailRow>
        <DetailRow icon="clock-outline">
          {formatTime(visit)}
          {deviceTime && ` (${deviceTime})`}
        </DetailRow>
        <DetailRow icon={type.icon}>{type.label}</DetailRow>
      </View>
      {move && <Caution icon="swap-horizontal">{move}</Caution>}
      {role === 'owner' && isOpen(visit) && !visit.vet.listed && (
        <Caution icon="alert-outline">This vet is no longer listed.</Caution>
      )}
    </>
  );
}

/** A visit in a list. It opens the visit. */
export function VisitCard({ visit }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}>
      <VisitSummary visit={visit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { ...layout.row, gap: space.gap },
  // The status drops below the names when they would be squeezed.
  heading: { ...layout.wrap, flex: 1, alignItems: 'flex-start', rowGap: space.xs },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  details: { ...layout.wrap, columnGap: space.gap, rowGap: space.xs },
});
