/** Runs in the page, so it can use nothing from outside itself. */
async function scrollAndMeasure(list) {
  const SLACK = 1;
  const problems = new Set();
  const rows = new Map();

  const boxOf = (node) => node.getBoundingClientRect();
  const spans = (outer, inner) =>
    inner.left >= outer.left - SLACK && inner.right <= outer.right + SLACK;
  const holds = (outer, inner) =>
    spans(outer, inner) && inner.top >= outer.top - SLACK && inner.bottom <= outer.bottom + SLACK;
  const meets = (a, b) =>
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  const nextFrame = () =>
    new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

  function* characterBoxes(element) {
    const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const range = new Range();
    while (texts.nextNode()) {
      for (const { 0: character, index } of texts.currentNode.data.matchAll(/\S/gu)) {
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + character.length);
        yield boxOf(range);
      }
    }
  }

  function measureName(row) {
    const name = row.querySelector('[data-testid=property-name]');
    if (!name) return;
    const [code] = name.nextElementSibling.textContent.split(' ');
    const fault = (what) => problems.add(`${code}: ${what}`);
    const icon = row.querySelector('[aria-hidden]');
    const [own, around, tick] = [name, row, icon].map((node) => node && boxOf(node));
    for (const box of characterBoxes(name)) {
      const middle = (box.top + box.bottom) / 2;
      if (box.width === 0 || !spans(own, box) || middle > own.bottom) fault('cut off');
      if (!holds(around, box)) fault('outside its row');
      if (!spans({ left: 0, right: innerWidth }, box)) fault('off the screen');
      if (tick && meets(tick, box)) fault('under the tick');
    }
    rows.set(code, { code, name: name.textContent, fontSize: getComputedStyle(name).fontSize });
  }

  /** The rows in view, top first. A stretch with nothing in it is longer than any heading. */
  function look() {
    const view = boxOf(list);
    const inView = [...list.querySelectorAll('[aria-checked]')]
      .filter((row) => meets(view, boxOf(row)))
      .sort((a, b) => boxOf(a).top - boxOf(b).top);
    const bottoms = [view.top, ...inView.map((row) => boxOf(row).bottom)];
    const tops = [...inView.map((row) => boxOf(row).top), view.bottom];
    const gaps = tops.map((top, index) => top - bottoms[index]);
    if (list.scrollHeight <= list.clientHeight) gaps.pop();
    const widestGap = 4 * parseFloat(getComputedStyle(document.documentElement).fontSize);
    return {
      inView,
      blank: gaps.some((gap) => gap > widestGap),
      overlapping: gaps.slice(1, inView.length).some((gap) => gap < -SLACK),
    };
  }

  const MOST_FRAMES = 120;
  const framesWaited = [];
  for (let before = -1; list.scrollTop !== before; list.scrollTop += list.clientHeight * 0.8) {
    before = list.scrollTop;
    let [sight, frames] = [null, 0];
    do {
      await nextFrame();
      sight = look();
    } while (sight.blank && ++frames < MOST_FRAMES);
    framesWaited.push(frames);
    if (sight.blank) problems.add(`blank at ${before}`);
    if (sight.overlapping) problems.add(`overlap at ${before}`);
    sight.inView.forEach(measureName);
    if (list.scrollWidth > list.clientWidth) problems.add('scrolls sideways');
  }
  return { problems: [...problems], rows: [...rows.values()], framesWaited };
}

/**
 * Scrolls the open picker to its end, a screen at a time, and measures every character of every
 * name. Returns the `problems`, the `rows` met, and the `framesWaited` for each screen to fill.
 */
export async function surveyList(page) {
  await page.getByTestId('property-name').first().waitFor({ state: 'attached' });
  await page.evaluate(() => document.fonts.ready);
  return page.getByTestId('property-list').evaluate(scrollAndMeasure);
}
