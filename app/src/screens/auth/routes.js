import { lazyScreen } from '../../components/lazyScreen';
import { AUDIENCE } from '../../config/audiences';

export default [
  {
    name: 'SignIn',
    path: 'sign-in',
    title: 'Sign in',
    audiences: [AUDIENCE.signedOut],
    component: lazyScreen(() => import('./SignIn')),
  },
  {
    name: 'RoleChoice',
    path: 'welcome',
    title: 'Welcome',
    audiences: [AUDIENCE.newcomer],
    component: lazyScreen(() => import('./RoleChoice')),
  },
];
