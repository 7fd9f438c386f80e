import { routes } from './routes.js';
import { installStarterArticles } from './starterArticles.js';

export default { routes, prepare: installStarterArticles };
