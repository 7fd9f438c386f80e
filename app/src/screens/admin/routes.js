import { lazyScreen } from '../../components/lazyScreen';
import { AUDIENCE } from '../../config/audiences';

export default [
  {
    name: 'Applications',
    path: 'admin/applications',
    title: 'Applications',
    audiences: [AUDIENCE.admin],
    tab: { label: 'Applications', icon: 'clipboard-check-outline' },
    component: lazyScreen(() => import('./Applications')),
  },
  {
    name: 'AdminVets',
    path: 'admin/vets',
    title: 'Vets',
    audiences: [AUDIENCE.admin],
    tab: { label: 'Vets', icon: 'stethoscope' },
    component: lazyScreen(() => import('./AdminVets')),
  },
];
