import sharp from 'sharp';

import { uploadPhoto } from '../../test/support/index.js';

const room = (wall, floor) => `<rect width="80" height="60" fill="${wall}"/>
  <rect y="40" width="80" height="20" fill="${floor}"/>
  <path d="M0 40h80M0 48h80M16 40 4 60M40 40v20M64 40l12 20" stroke="#0002" stroke-width=".3"/>`;

const PIPES = `${room('#c9cfd2', '#8d9499')}
  <path d="M0 14h52v26" fill="none" stroke="#b3392f" stroke-width="5"/>
  <path d="M0 25h30v15" fill="none" stroke="#4c6f8c" stroke-width="3"/>
  <circle cx="52" cy="24" r="5" fill="none" stroke="#2d3236" stroke-width="1.4"/>`;
const LOBBY = `${room('#e6dfd2', '#c4b8a3')}
  <path d="M14 12h20v28H14zM46 12h20v28H46z" fill="#aab1b6" stroke="#6d7479"/>
  <path d="M24 12v28M56 12v28" stroke="#6d7479" stroke-width=".5"/>`;
const GARDEN = `${room('#cfe3f0', '#7fa65a')}<path d="M24 22h3v22h-3zM57 26h2v16h-2z" fill="#6b4f35"/>
  <circle cx="25" cy="18" r="12" fill="#4d7f45"/><circle cx="58" cy="22" r="9" fill="#5f9451"/>`;
const PUDDLE = '<path d="M30 49q8-6 20-3t12 6-16 4-16-7" fill="#5b86a8" opacity=".75"/>';
const BOXES =
  '<path d="M42 34h14v14H42zM57 38h12v11H57zM46 25h10v9H46z" fill="#b98a55" stroke="#7d5a32" stroke-width=".5"/>';
const BRANCH =
  '<path d="M14 54l44-7m-16 3 8 6m-18-5 7-7" fill="none" stroke="#6b4f35" stroke-width="2"/>';

/** For each order type, a place and what is wrong there. */
const SCENES = {
  customer: [PIPES, PUDDLE],
  equipment: [PIPES, PUDDLE],
  cleaning: [LOBBY, PUDDLE],
  security: [LOBBY, BOXES],
  quality: [LOBBY, BOXES],
  landscaping: [GARDEN, BRANCH],
};

const SVG_LOADER = { operation: ['VipsForeignLoadSvg'] };
const drawings = new Map();

async function draw(shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 80 60">${shapes}</svg>`;
  // The server shares this process, and has switched off the decoders that uploads must not reach.
  sharp.unblock(SVG_LOADER);
  const jpeg = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  sharp.block(SVG_LOADER);
  return jpeg;
}

/** A JPEG drawing that stands in for a photo. */
export async function pictureOf(type, { mended }) {
  const shapes = SCENES[type].slice(0, mended ? 1 : 2).join('');
  if (!drawings.has(shapes)) drawings.set(shapes, await draw(shapes));
  return drawings.get(shapes);
}

/** Returns the photo's id. */
export async function uploadPicture(person, propertyId, type, state) {
  return (await uploadPhoto(person, propertyId, { file: await pictureOf(type, state) })).id;
}
