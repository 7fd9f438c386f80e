import { choice, line, listQuery, paragraph, record, reference } from './fields.js';
import { MAX_REASON_LENGTH } from './limits.js';

export const FORUM_CATEGORIES = ['health', 'nutrition', 'grooming', 'behaviour', 'general'];
export const MAX_TITLE_LENGTH = 120;
export const MAX_POST_LENGTH = 5000;
export const MAX_REPLIES = 500;
export const REPORTS_TO_HIDE = 3;

export const THREAD_FULL = `This thread has reached ${MAX_REPLIES} replies. Start a new post to carry on.`;

const MIN_TITLE_LENGTH = 5;

const category = choice('Category', FORUM_CATEGORIES);

const title = line('Title', MAX_TITLE_LENGTH).test(
  'long enough',
  `Title must be at least ${MIN_TITLE_LENGTH} characters.`,
  (value) => value == null || [...value].length >= MIN_TITLE_LENGTH,
);

const POST = {
  category: category.required('Choose a category.'),
  title: title.required('Give your post a title.'),
  body: paragraph('Message', MAX_POST_LENGTH).required('Write your message.'),
};

const unlessReply = (name) =>
  POST[name].when('parentId', {
    is: Boolean,
    then: (field) => field.transform(() => null).notRequired(),
  });

export const postSchema = record(POST);
export const replySchema = record({ body: POST.body });

export const postOrReplySchema = record({
  parentId: reference('Post'),
  category: unlessReply('category'),
  title: unlessReply('title'),
  body: POST.body,
});

export const postChangesSchema = postSchema.partial();

export const feedSchema = listQuery({ category });

export const reportSchema = record({
  reason: paragraph('Reason', MAX_REASON_LENGTH).required('Say what is wrong with this post.'),
});
