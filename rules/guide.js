import { flag, line, list, paragraph, record, reference, whole } from './fields.js';

export const MAX_STEPS = 30;
export const MAX_STEP_LENGTH = 1000;
export const MAX_WARNING_LENGTH = 500;

export const GUIDE_OFFLINE = 'Connect to the internet to open the emergency guide';

const stepSchema = record(
  {
    text: paragraph('A step', MAX_STEP_LENGTH).required('Write this step, or remove it.'),
    imageId: reference('Image'),
  },
  'Each step must be an object with its text.',
);

/** Steps are numbered in the order that they are sent. */
export const articleSchema = record({
  title: line('Title', 120).required('Enter a title.'),
  topic: line('Topic', 60)
    .transform((topic) => (typeof topic === 'string' ? topic.toLowerCase() : topic))
    .required('Enter a topic, such as choking.'),
  warningText: paragraph('Warning', MAX_WARNING_LENGTH),
  steps: list('Steps', stepSchema, MAX_STEPS)
    .required('Add at least one step.')
    .min(1, 'Add at least one step.'),
  published: flag('Published'),
  vetReviewed: flag('Reviewed by a vet'),
  // The one that the editor opened, so that a save cannot undo a colleague's.
  revision: whole('Revision', 0, 2 ** 31 - 1),
});

export const articleChangesSchema = articleSchema.partial();
