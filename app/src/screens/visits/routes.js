import { lazyScreen } from '../../components/lazyScreen';
import { AUDIENCE } from '../../config/audiences';

export default [
  {
    name: 'Visits',
    path: 'visits',
    title: 'Visits',
    audiences: [AUDIENCE.owner],
    tab: { label: 'Visits', icon: 'calendar-check-outline' },
    component: lazyScreen(() => import('./Visits')),
  },
  {
    name: 'VisitDetail',
    path: 'visits/:visitId',
    title: 'Visit',
    audiences: [AUDIENCE.owner, AUDIENCE.vet],
    component: lazyScreen(() => import('./VisitDetail')),
  },
];
