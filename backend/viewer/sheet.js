/** 32 MB a page, which a cheap phone can spare for the few that are drawn at once. */
const MOST_PIXELS = 8_000_000;

async function textOf(page) {
  const { items } = await page.getTextContent();
  const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
  // A PDF may name a Chinese character by the radical that shares its glyph.
  return text.replace(/\p{Radical}/gu, (radical) => radical.normalize('NFKC'));
}

/** One page of a PDF. It holds a picture only between `draw` and `release`. */
export class Sheet {
  element = document.createElement('section');
  /** The drawing that is wanted now: `{ width, page?, task? }`. */
  #drawing = null;

  constructor(pdf, number, damagedText) {
    Object.assign(this, { pdf, number, damagedText });
  }

  shapeLike(page) {
    const { width, height } = page.getViewport({ scale: 1 });
    this.element.style.aspectRatio = `${width} / ${height}`;
  }

  /** Draws it as sharp as the screen shows it now. The picture before stays until that is done. */
  async draw() {
    const width = Math.round(this.element.offsetWidth * devicePixelRatio * visualViewport.scale);
    if (width === 0 || width === this.#drawing?.width) return;
    this.#drawing?.task?.cancel();
    const drawing = { width };
    this.#drawing = drawing;

    const content = await this.#paint(drawing).catch(() =>
      Object.assign(document.createElement('p'), { textContent: this.damagedText }),
    );
    if (drawing === this.#drawing) this.#hold(content);
  }

  release() {
    this.#drawing?.task?.cancel();
    this.#drawing?.page?.cleanup();
    this.#drawing = null;
    this.#hold();
  }

  async #paint(drawing) {
    const page = await this.pdf.getPage(this.number);
    if (drawing !== this.#drawing) return null;
    this.shapeLike(page);

    const { width, height } = page.getViewport({ scale: 1 });
    const scale = Math.min(drawing.width / width, Math.sqrt(MOST_PIXELS / (width * height)));
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: Math.ceil(viewport.width), height: Math.ceil(viewport.height) });
    Object.assign(drawing, { page, task: page.render({ canvas, viewport }) });
    await drawing.task.promise;

    // A screen reader reads what is inside a canvas.
    canvas.textContent = await textOf(page);
    return canvas;
  }

  #hold(...content) {
    // iOS frees a canvas's memory only once it has no size.
    for (const canvas of this.element.querySelectorAll('canvas')) canvas.width = 0;
    this.element.replaceChildren(...content);
  }
}
