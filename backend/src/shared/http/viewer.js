import { createRequire } from 'node:module';
import path from 'node:path';

import express from 'express';
import helmet from 'helmet';

import { packagePath } from '../config/package.js';

const PDFJS = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** The build for older WebViews, and what it fetches for Chinese text, base fonts and scans. */
const PDFJS_FOLDERS = ['legacy/build', 'cmaps', 'standard_fonts', 'wasm', 'iccs'];

const ownServerOnly = () =>
  helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      imgSrc: ['blob:', 'data:'],
      fontSrc: ["'self'", 'data:'],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      objectSrc: ["'none'"],
      frameAncestors: ["'self'"],
    },
  });

/** The page in which the app shows a file. It holds no data: the app tells it what to fetch. */
export function serveViewer() {
  const router = express
    .Router()
    .use(ownServerOnly(), express.static(packagePath('backend/viewer')));
  for (const folder of PDFJS_FOLDERS) {
    router.use(`/pdfjs/${folder}`, express.static(path.join(PDFJS, folder)));
  }
  return router;
}
