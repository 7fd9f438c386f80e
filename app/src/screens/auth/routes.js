import { lazyScreen } from '../../components/lazyScreen';
import { AUDIENCE } from '../../config/audiences';
import SignIn from './SignIn';

export default [
  {
    name: 'SignIn',
    path: 'sign-in',
    title: 'Sign in',
    audiences: [AUDIENCE.signedOut],
    component: SignIn,
  },
  {
    name: 'RoleChoice',
    path: 'welcome',
    title: 'Welcome',
    audiences: [AUDIENCE.newcomer],
    component: lazyScreen(() => import('./RoleChoice')),
  },
];
