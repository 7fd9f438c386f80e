import { lazyScreen } from '../../components/lazyScreen';
import { AUDIENCE } from '../../config/audiences';

export default [
  {
    name: 'Dashboard',
    path: 'dashboard',
    title: 'Dashboard',
    audiences: [AUDIENCE.vet],
    tab: { label: 'Dashboard', icon: 'view-dashboard-outline' },
    component: lazyScreen(() => import('./Dashboard')),
  },
];
