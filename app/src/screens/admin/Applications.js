import { POLL_QUEUE, useListApplicationsInfiniteQuery } from '../../api/adminVets';
import { VetRecords } from './VetRecords';

const NONE_WAITING = {
  icon: 'clipboard-check-outline',
  title: 'No applications waiting',
  message: 'When a vet applies, they appear here, oldest first.',
};

export default function Applications() {
  const query = useListApplicationsInfiniteQuery({}, POLL_QUEUE);
  return <VetRecords title="Applications" query={query} empty={NONE_WAITING} />;
}
