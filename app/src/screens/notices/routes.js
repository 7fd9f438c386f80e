import { lazyScreen } from '../../components/lazyScreen';
import { MEMBERS } from '../../config/audiences';

export default [
  {
    name: 'Notices',
    path: 'notifications',
    title: 'Notifications',
    audiences: MEMBERS,
    component: lazyScreen(() => import('./Notices')),
  },
];
