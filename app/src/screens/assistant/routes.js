import { lazyScreen } from '../../components/lazyScreen';
import { AUDIENCE } from '../../config/audiences';

export default [
  {
    name: 'Assistant',
    path: 'assistant',
    title: 'Assistant',
    audiences: [AUDIENCE.owner],
    component: lazyScreen(() => import('./Assistant')),
  },
];
