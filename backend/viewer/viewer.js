import { CannotShow, tellApp } from './app-link.js';
import { download } from './download.js';
import { showPdf } from './pdf-pages.js';

const root = document.documentElement;
const desk = document.querySelector('main');

async function showImage(file, title) {
  const image = Object.assign(new Image(), { alt: title, src: URL.createObjectURL(file) });
  await new Promise((resolve, reject) =>
    Object.assign(image, { onload: resolve, onerror: reject }),
  );
  desk.append(image);
}

/** What the app may ask of this page. */
window.viewer = {
  /** `source` is `{ uri, headers }`, so that the sign-in travels in no address. */
  async open({ source, title, locale, background, damagedPage }) {
    document.title = title;
    root.lang = locale;
    root.style.background = background;
    try {
      const file = await download(source);
      if (file.type === 'application/pdf') await showPdf(file, desk, damagedPage);
      else await showImage(file, title);
      tellApp({ phase: 'shown' });
    } catch (error) {
      tellApp({ failure: error instanceof CannotShow ? error.reason : 'damaged' });
    }
  },

  /** 1 is the screen's width. What was in the middle of the screen stays there. */
  zoomTo(zoom) {
    const across = (scrollX + innerWidth / 2) / desk.offsetWidth;
    const down = (scrollY + innerHeight / 2) / desk.offsetHeight;
    desk.style.setProperty('--zoom', zoom);
    scrollTo(
      across * desk.offsetWidth - innerWidth / 2,
      down * desk.offsetHeight - innerHeight / 2,
    );
  },
};

tellApp({ phase: 'ready' });
