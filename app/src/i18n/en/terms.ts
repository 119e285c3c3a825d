export const terms = {
  add: 'Add',
  suggestions: 'Suggestions',
  blank: 'Type an item first',
  tooLong: '“{{start}}…” is too long: an item can have {{limit}} characters',
  listTooLong: 'This text is too long for a shopping list',
  quantity: 'The quantity of “{{term}}” must be from 1 to {{limit}}',
};
