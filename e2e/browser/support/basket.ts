export const basketField = (page) => page.getByRole('textbox', { name: 'Add to the basket' });

/** Adds one term, or a list of them. */
export async function addToBasket(page, text) {
  await basketField(page).fill(text);
  await basketField(page).press('Enter');
}
