import { access } from 'node:fs/promises';

import { DAY, SECOND } from '@lanetend/rules';

const ON_OWN_DEVICE = `private, max-age=${(365 * DAY) / SECOND}, immutable`;

/** Sends a file of the FileStore. Its reader's own device may keep a copy, unless it is `confidential`. */
export async function sendStoredFile(response, { path, mime, confidential = false }) {
  // A lost file is a fault to log. `sendFile` would pass it off as a record that does not exist.
  await access(path);
  response.sendFile(path, {
    // The data folder may lie under a hidden one, such as ~/.local.
    dotfiles: 'allow',
    headers: {
      'Content-Type': mime,
      'Cache-Control': confidential ? 'no-store' : ON_OWN_DEVICE,
      Vary: 'Authorization',
    },
  });
}
