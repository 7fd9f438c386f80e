import { lazyScreen } from '../../components/lazyScreen';
import { AUDIENCE, MEMBERS } from '../../config/audiences';

export default [
  {
    name: 'Settings',
    path: 'settings',
    title: 'Settings',
    audiences: MEMBERS,
    tab: { label: 'Settings', icon: 'cog-outline' },
    component: lazyScreen(() => import('./Settings')),
  },
  {
    name: 'DeleteAccount',
    path: 'settings/delete',
    title: 'Delete your data',
    audiences: MEMBERS,
    component: lazyScreen(() => import('./DeleteAccount')),
  },
  {
    name: 'RestoreAccount',
    path: 'restore',
    title: 'Restore your account',
    audiences: [AUDIENCE.leaving],
    component: lazyScreen(() => import('./RestoreAccount')),
  },
];
