import { screen } from './steps';

/** The row that opens an offer, and not the button that saves it. */
export const offerRow = (page, name) => screen(page).getByRole('button').filter({ hasText: name });

/** The names of the offers in a list, from the top. A list reuses its rows in any order. */
export const offerNames = (page) =>
  screen(page)
    .getByRole('button', { name: /^(Save to list|In list): / })
    .evaluateAll((buttons) =>
      buttons
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((each) => each.ariaLabel.replace(/^.*?: /, '')),
    );
