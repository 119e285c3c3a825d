const steps = 16;
const frameMs = 20;

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves one finger for each `[from, to]` pair of points, with real touch events. */
export async function touch(page, fingers, { holdMs = 0 } = {}) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (share) =>
    fingers.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    }));
  await send('touchStart', at(0));
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= steps; step++) {
    await send('touchMove', at(step / steps));
    await page.waitForTimeout(frameMs);
  }
  await send('touchEnd', []);
  await session.detach();
}

/** Sends both taps without waiting between them, so that a busy machine cannot pull them apart. */
export async function doubleTap(page, point) {
  const session = await page.context().newCDPSession(page);
  const tap = [
    { type: 'touchStart', touchPoints: [point] },
    { type: 'touchEnd', touchPoints: [] },
  ];
  await Promise.all(
    [...tap, ...tap].map((event) => session.send('Input.dispatchTouchEvent', event)),
  );
  await session.detach();
}
