import { lazyScreen } from '../../components/lazyScreen';
import { AUDIENCE, MEMBERS } from '../../config/audiences';
import { lazyGuideScreen } from './lazyGuideScreen';

export default [
  {
    name: 'Guide',
    path: 'guide',
    title: 'Emergency Guide',
    audiences: [AUDIENCE.signedOut, ...MEMBERS],
    component: lazyGuideScreen(() => import('./Guide')),
  },
  {
    name: 'GuideArticle',
    path: 'guide/:articleId',
    title: 'Emergency Guide',
    audiences: [AUDIENCE.signedOut, ...MEMBERS],
    component: lazyGuideScreen(() => import('./GuideArticle')),
  },
  {
    name: 'AdminGuide',
    path: 'admin/guide',
    title: 'Guide',
    audiences: [AUDIENCE.admin],
    tab: { label: 'Guide', icon: 'book-open-outline' },
    component: lazyScreen(() => import('./AdminGuide')),
  },
  {
    name: 'GuideEditor',
    path: 'admin/guide/edit/:articleId?',
    title: 'Edit article',
    audiences: [AUDIENCE.admin],
    component: lazyScreen(() => import('./GuideEditor')),
  },
];
