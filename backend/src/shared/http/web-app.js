import express from 'express';
import staticFiles from 'express-static-gzip';

import { packagePath } from '../config/package.js';

const APP_PATH = /^\/(?!(?:api|docs|docs-json|docs-yaml|viewer)(?:\/|$))/;
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/]*$/;

function setHeaders(response, file) {
  const lasting = HASHED_NAME.test(file);
  response.setHeader('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
}

function askForIndex(request, _response, next) {
  request.url = '/index.html';
  next();
}

/** Serves the built app. A path that is no file is one of its screens, and gets its page. */
export function serveWebApp(folder = packagePath('mobile/dist')) {
  const files = staticFiles(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { redirect: false, setHeaders },
  });
  return express.Router().get(APP_PATH, files, askForIndex, files);
}
