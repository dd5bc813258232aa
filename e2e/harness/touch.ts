const MOVE_STEP_COUNT = 10;

/** Starts a touch at the center of `locator`. The touch lasts until `release` is called. */
export async function startTouch(locator) {
  // This also waits until the element has stopped moving.
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await locator.page().context().newCDPSession(locator.page());
  const dispatchTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [point]);

  return {
    async moveBy({ x = 0, y = 0 }) {
      for (let stepIndex = 0; stepIndex < MOVE_STEP_COUNT; stepIndex += 1) {
        point.x += x / MOVE_STEP_COUNT;
        point.y += y / MOVE_STEP_COUNT;
        await dispatchTouch('touchMove', [point]);
      }
    },
    release: () => dispatchTouch('touchEnd', []),
  };
}

/** `offset` is physical: a positive `x` moves to the right in both languages. */
export async function swipeElement(locator, offset) {
  const touch = await startTouch(locator);
  await touch.moveBy(offset);
  await touch.release();
}

/** Holds `locator` until `resultLocator` is visible. */
export async function holdUntilVisible(locator, resultLocator) {
  const touch = await startTouch(locator);
  await resultLocator.waitFor();
  await touch.release();
}
