import { lazyScreen } from '../../components/lazyScreen';
import { AUDIENCE } from '../../config/audiences';
import VetSearch from './VetSearch';

export default [
  {
    name: 'VetSearch',
    path: 'vets',
    title: 'Find a vet',
    audiences: [AUDIENCE.owner],
    tab: { label: 'Find a vet', icon: 'magnify' },
    component: VetSearch,
  },
  {
    name: 'VetProfile',
    path: 'vets/:vetId',
    title: 'Vet profile',
    audiences: [AUDIENCE.owner],
    component: lazyScreen(() => import('./VetProfile')),
  },
];
