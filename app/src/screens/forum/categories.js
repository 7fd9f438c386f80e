import { FORUM_CATEGORIES } from '../../../../rules/forum.js';

const categoryLabel = (category) => category[0].toUpperCase() + category.slice(1);

export const CATEGORY_OPTIONS = FORUM_CATEGORIES.map((value) => ({
  value,
  label: categoryLabel(value),
}));

export const FORUM_OFFLINE = 'Connect to the internet to open the forum';
