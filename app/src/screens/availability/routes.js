import { lazyScreen } from '../../components/lazyScreen';
import { AUDIENCE } from '../../config/audiences';

export default [
  {
    name: 'Availability',
    path: 'availability',
    title: 'Availability',
    audiences: [AUDIENCE.applicant, AUDIENCE.vet],
    tab: { label: 'Availability', icon: 'calendar-clock-outline' },
    component: lazyScreen(() => import('./Availability')),
  },
];
