import { paragraph, record, reference } from './fields.js';

export const MAX_QUESTION_LENGTH = 1000;
export const QUESTIONS_A_DAY = 30;

export const SEE_A_VET = 'This may be an emergency. See a vet now.';
export const NOT_A_DIAGNOSIS = 'This is general advice, not a diagnosis.';

export const questionSchema = record({
  text: paragraph('A question', MAX_QUESTION_LENGTH).required('Type a question.'),
  petId: reference('Pet'),
});
