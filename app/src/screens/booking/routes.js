import { lazyScreen } from '../../components/lazyScreen';
import { AUDIENCE } from '../../config/audiences';

export default [
  {
    name: 'Booking',
    path: 'book/:vetId',
    title: 'Book a visit',
    audiences: [AUDIENCE.owner],
    component: lazyScreen(() => import('./Booking')),
  },
];
