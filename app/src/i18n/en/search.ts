export const search = {
  field: 'Search offers',
  clear: 'Clear search',
  searching: 'Searching',
  intro: 'Search every current offer by product, brand or category.',
  yours: 'From your basket and watched items',
  everyday: 'Everyday things',
  examples: 'milk, bread, coffee, eggs, cheese, chicken, pasta, apples',
  found_one: '{{count}} offer',
  found_other: '{{count}} offers',
  firstFound: 'First {{number}} offers',
  none: 'No offers for “{{query}}”',
  noneHint: 'Watch it, and its next offer shows up in Watched.',
};
