import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { generateSW } from 'workbox-build';

import { ROOT, run } from './steps.js';

const OUTPUT = path.join(ROOT, 'mobile/dist');

const ENCODERS = {
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
  br: (bytes) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
};

/** Lets the browser start the app with no connection. */
const writeServiceWorker = () =>
  generateSW({
    globDirectory: OUTPUT,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    // Expo keeps the fonts of packages under assets/node_modules, which is ignored by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    swDest: path.join(OUTPUT, 'service-worker.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|docs|viewer)\b/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });

async function writeCompressedCopies() {
  const names = await readdir(OUTPUT, { recursive: true });
  const jobs = names
    .filter((name) => /\.(html|js|css|ttf)$/.test(name))
    .flatMap((name) =>
      Object.entries(ENCODERS).map(async ([extension, encode]) => {
        const file = path.join(OUTPUT, name);
        await writeFile(`${file}.${extension}`, await encode(await readFile(file)));
      }),
    );
  await Promise.all(jobs);
}

export async function buildWebApp() {
  run('npx expo export --platform web', {
    cwd: 'mobile',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  await writeServiceWorker();
  await writeCompressedCopies();
}
