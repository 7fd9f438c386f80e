import { useNavigation } from '@react-navigation/native';
import { NOTICE_KINDS } from '../../../rules/notices.js';
import { useMarkNoticesReadMutation } from '../api/notices';

function screenOf({ kind, targetId }) {
  if (kind === 'verification') return ['VetPending'];
  return {
    visit: ['VisitDetail', { visitId: targetId }],
    vet: ['VetProfile', { vetId: targetId }],
    post: ['Thread', { postId: targetId }],
  }[NOTICE_KINDS[kind].target];
}

/** Gives the function that opens a notice's target and marks the notices about it read. */
export function useOpenNotice() {
  const navigation = useNavigation();
  const [markRead] = useMarkNoticesReadMutation();
  return (notice) => {
    if (!notice.read) markRead({ targetId: notice.targetId });
    navigation.navigate(...screenOf(notice));
  };
}
