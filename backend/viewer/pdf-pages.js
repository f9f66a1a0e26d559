// pdf.js has a viewer of its own, but its styles need a far newer WebView than its drawing does.

import { tellApp } from './app-link.js';
import { openPdf } from './open-pdf.js';
import { Sheet } from './sheet.js';

const SETTLE_MS = 150;

/** The page at the reading line, which runs down the screen as the file is scrolled through. */
function pageBeingRead(near) {
  const travel = document.documentElement.scrollHeight - innerHeight;
  const line = travel > 0 ? (innerHeight * scrollY) / travel : 0;
  const begun = [...near].filter(({ element }) => element.getBoundingClientRect().top <= line);
  return Math.max(1, ...begun.map(({ number }) => number));
}

/** Draws only the sheets on and beside the screen, and again when their size has changed. */
function drawWhileNear(sheets, desk) {
  const sheetOf = new Map(sheets.map((sheet) => [sheet.element, sheet]));
  const near = new Set();

  let toldPage;
  function tellPage() {
    const page = pageBeingRead(near);
    if (page !== toldPage) tellApp({ page, pageCount: sheets.length });
    toldPage = page;
  }

  function follow(entries) {
    for (const { target, isIntersecting } of entries) {
      const sheet = sheetOf.get(target);
      if (isIntersecting) {
        near.add(sheet);
        sheet.draw();
      } else if (near.delete(sheet)) sheet.release();
    }
    tellPage();
  }

  let settling;
  function redrawSoon() {
    clearTimeout(settling);
    settling = setTimeout(() => near.forEach((sheet) => sheet.draw()), SETTLE_MS);
  }

  const nearness = new IntersectionObserver(follow, { root: document, rootMargin: '50%' });
  for (const { element } of sheets) nearness.observe(element);
  new ResizeObserver(redrawSoon).observe(desk);
  visualViewport.addEventListener('resize', redrawSoon);
  addEventListener('scroll', tellPage);
}

/** Lays out every page, and settles once the first is drawn. */
export async function showPdf(file, desk, damagedText) {
  const pdf = await openPdf(file);
  const firstPage = await pdf.getPage(1);
  const sheets = Array.from(
    { length: pdf.numPages },
    (_, index) => new Sheet(pdf, index + 1, damagedText),
  );
  for (const sheet of sheets) {
    sheet.shapeLike(firstPage);
    desk.append(sheet.element);
  }
  await sheets[0].draw();
  drawWhileNear(sheets, desk);
}
