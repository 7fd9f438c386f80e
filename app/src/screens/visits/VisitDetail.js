import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useGetVisitQuery } from '../../api/appointments';
import { useMarkNoticesReadMutation } from '../../api/notices';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { DecisionButtons, decisionsOn } from './DecisionButtons';
import { StatusNotes } from './StatusNotes';
import { useVisitActions } from './useVisitActions';
import { VideoCall } from './VideoCall';
import { ClinicCard, OwnerCard, PetCard, WhenCard } from './VisitFacts';
import { BookAgain, isUpcoming, VisitOptions } from './VisitOptions';

/** Seeing a visit, or seeing it change, reads its notices. Unseen, they must still be emailed. */
function useMarkSeen({ id: targetId, revision } = {}) {
  const [markRead] = useMarkNoticesReadMutation();
  useFocusEffect(
    useCallback(() => {
      if (revision !== undefined && AppState.currentState !== 'background') markRead({ targetId });
    }, [markRead, targetId, revision]),
  );
}

function mainAction(visit, role, actions) {
  if (decisionsOn(visit).length > 0)
    return <DecisionButtons visit={visit} actions={actions} offerLink />;
  const isOver = !isUpcoming(visit) && !visit.movedToId;
  return role === 'owner' && isOver ? <BookAgain visit={visit} /> : null;
}

export default function VisitDetail({ route }) {
  const role = useCurrentUser()?.role;
  // A cached copy may date from before the clock changed what the visit allows.
  const query = useGetVisitQuery(route.params.visitId, { refetchOnMountOrArgChange: true });
  const actions = useVisitActions();
  const visit = query.currentData && actions.latest(query.currentData);
  useMarkSeen(visit);

  return (
    <Screen
      title="Visit"
      onRefresh={query.refetch}
      footer={visit && mainAction(visit, role, actions)}
    >
      <QueryState query={query}>
        {() => (
          <>
            <WhenCard visit={visit}>
              <VideoCall visit={visit} role={role} actions={actions} />
            </WhenCard>
            <StatusNotes visit={visit} role={role} />
            {role === 'owner' && <ClinicCard visit={visit} />}
            <PetCard visit={visit} role={role} />
            {role === 'vet' && <OwnerCard visit={visit} />}
            <VisitOptions visit={visit} role={role} actions={actions} />
          </>
        )}
      </QueryState>
      {actions.dialog}
    </Screen>
  );
}
