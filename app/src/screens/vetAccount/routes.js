import { lazyScreen } from '../../components/lazyScreen';
import { AUDIENCE } from '../../config/audiences';

export default [
  {
    name: 'VetOnboarding',
    path: 'apply',
    title: 'Apply to be listed',
    audiences: [AUDIENCE.newVet, AUDIENCE.applicant, AUDIENCE.vet],
    tab: { label: 'Apply', icon: 'file-document-edit-outline' },
    component: lazyScreen(() => import('./VetOnboarding')),
  },
  {
    name: 'VetPending',
    path: 'application',
    title: 'Your application',
    audiences: [AUDIENCE.applicant, AUDIENCE.vet],
    tab: { label: 'Application', icon: 'file-document-outline' },
    component: lazyScreen(() => import('./VetPending')),
  },
  {
    name: 'VetProfileEditor',
    path: 'profile',
    title: 'Profile',
    audiences: [AUDIENCE.applicant, AUDIENCE.vet],
    tab: { label: 'Profile', icon: 'account-outline' },
    component: lazyScreen(() => import('./VetProfileEditor')),
  },
];
