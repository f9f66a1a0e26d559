// Draws Lanetend's mark, a lane gate with a tick in it, into every image that needs it.
import path from 'node:path';

import sharp from 'sharp';

const APP = path.join(import.meta.dirname, '../mobile');
const ORANGE = '#E26000';

/** On a grid of 100, about its centre. */
const GATE = `
  <path fill="#fff" stroke-width="4" d="M-24-40H24Q30-27 48-29Q44-16 30-16H-30Q-44-16-48-29Q-30-27-24-40Z"/>
  <path stroke-width="9" d="M-30-3V38M30-3V38M-13 18L-4 27L13 6"/>`;

/** `scale` is the gate's share of the width. An image without `corner` has no tile. */
const IMAGES = {
  'assets/icon.png': { size: 1024, scale: 0.64, corner: 0 },
  'assets/adaptive-icon.png': { size: 1024, scale: 0.46 },
  'assets/splash.png': { size: 512, scale: 0.64, corner: 24 },
  'assets/mark.png': { size: 144, scale: 0.66, corner: 26 },
  'public/mark.png': { size: 216, scale: 0.64, corner: 24 },
  'public/icon-192.png': { size: 192, scale: 0.64, corner: 0 },
  'public/icon-512.png': { size: 512, scale: 0.6, corner: 0 },
};

const drawing = ({ size, scale, corner }) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="${ORANGE}"/>`}
    <g transform="translate(50 50) scale(${scale})" fill="none" stroke="#fff"
      stroke-linecap="round" stroke-linejoin="round">${GATE}</g>
  </svg>`;

for (const [file, shape] of Object.entries(IMAGES)) {
  const image = sharp(Buffer.from(drawing(shape)));
  // The App Store refuses an icon that has an alpha channel.
  if (shape.corner === 0) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(APP, file));
}
