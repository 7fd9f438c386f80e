import { AUDIENCE } from '../../config/audiences';
import Home from './Home';

export default [
  {
    name: 'Home',
    path: 'home',
    title: 'Home',
    audiences: [AUDIENCE.owner],
    tab: { label: 'Home', icon: 'home-outline' },
    component: Home,
  },
];
