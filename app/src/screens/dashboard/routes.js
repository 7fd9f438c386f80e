import { useGetDiaryQuery } from '../../api/appointments';
import { lazyScreen } from '../../components/lazyScreen';
import { AUDIENCE } from '../../config/audiences';
import { isWaiting } from './diaryRows';

const useWaitingCount = () => useGetDiaryQuery().data?.upcoming.filter(isWaiting).length ?? 0;

export default [
  {
    name: 'Dashboard',
    path: 'dashboard',
    title: 'Dashboard',
    audiences: [AUDIENCE.vet],
    tab: { label: 'Dashboard', icon: 'view-dashboard-outline', useBadge: useWaitingCount },
    component: lazyScreen(() => import('./Dashboard')),
  },
];
