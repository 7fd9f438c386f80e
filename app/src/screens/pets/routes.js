import { lazyScreen } from '../../components/lazyScreen';
import { AUDIENCE } from '../../config/audiences';

export default [
  {
    name: 'PetEditor',
    path: 'pets/edit/:petId?',
    title: 'Edit pet',
    audiences: [AUDIENCE.owner],
    component: lazyScreen(() => import('./PetEditor')),
  },
  {
    name: 'PetDetail',
    path: 'pets/:petId',
    title: 'Pet',
    audiences: [AUDIENCE.owner, AUDIENCE.vet],
    component: lazyScreen(() => import('./PetDetail')),
  },
];
