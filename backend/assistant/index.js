import { careAnswers } from './careAnswers.js';
import { routes } from './routes.js';

// Another answering component (see prompt.js) goes here.
export default { routes: (app, context) => routes(app, { ...context, answerer: careAnswers }) };
