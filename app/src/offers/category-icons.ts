import type { Category } from '@grocery/core/catalog/category';

/** The Fluent Emoji picture for an offer whose kind is not known. */
export const categoryIcons: Record<Category, string> = {
  fruit: 'red-apple',
  vegetables: 'leafy-green',
  dairy: 'glass-of-milk',
  meat: 'cut-of-meat',
  bakery: 'bread',
  coffee: 'hot-beverage',
  drinks: 'cup-with-straw',
  household: 'sponge',
  drugstore: 'lotion-bottle',
  pets: 'paw-prints',
  pantry: 'canned-food',
  frozen: 'snowflake',
  fish: 'fish',
  snacks: 'popcorn',
  baby: 'baby-bottle',
  other: 'shopping-bags',
};
