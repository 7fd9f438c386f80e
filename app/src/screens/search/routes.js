import { lazyScreen } from '../../components/lazyScreen';
import { AUDIENCE } from '../../config/audiences';

export default [
  {
    name: 'VetSearch',
    path: 'vets',
    title: 'Find a vet',
    audiences: [AUDIENCE.owner],
    tab: { label: 'Find a vet', icon: 'magnify' },
    component: lazyScreen(() => import('./VetSearch')),
  },
  {
    name: 'VetProfile',
    path: 'vets/:vetId',
    title: 'Vet profile',
    audiences: [AUDIENCE.owner],
    component: lazyScreen(() => import('./VetProfile')),
  },
];
