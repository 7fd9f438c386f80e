import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

const FITS_STATUS_BESIDE_NAME = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const isCramped = width / fontScale < FITS_STATUS_BESIDE_NAME;

  return (
    <>
      <View style={styles.top}>
        <Avatar {...heading.avatar} />
        <View style={layout.fill}>
          <View style={styles.nameLine}>
            <Text variant="strong" style={layout.fill}>
              {heading.name}
            </Text>
            {!isCramped && <VisitStatus visit={visit} />}
          </View>
          <DetailRow icon={heading.icon} color={colors.secondary}>
            {heading.with}
          </DetailRow>
        </View>
      </View>
      <View style={styles.details}>
        <DetailRow icon="calendar" color={colors.heading}>
          {formatDay(visit)}
        </DetailRow>
        <DetailRow icon="clock-outline" color={colors.heading}>
          {formatTime(visit)}
        </DetailRow>
        <DetailRow icon={type.icon}>{type.label}</DetailRow>
        {deviceTime && <DetailRow icon="earth">{deviceTime}</DetailRow>}
        {isCramped && <VisitStatus visit={visit} />}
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
  nameLine: { ...layout.row, alignItems: 'flex-start' },
  details: { ...layout.wrap, columnGap: space.gap, rowGap: space.xs },
});
