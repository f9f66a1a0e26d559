/** Counts every tap on the page from now on, but for the shutter, which on a phone is the system's. */
export async function countTaps(page, t) {
  const tally = await page.evaluateHandle((shutter) => {
    const counted = { taps: 0 };
    const count = ({ target }) => {
      if (target.closest('[aria-label]')?.ariaLabel !== shutter) counted.taps += 1;
    };
    document.addEventListener('pointerdown', count, true);
    return counted;
  }, t('photos.shutter'));
  return () => tally.evaluate(({ taps }) => taps);
}
