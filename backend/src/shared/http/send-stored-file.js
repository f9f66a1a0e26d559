import { DAY, SECOND } from '@lanetend/rules';

/** Sends a file of the FileStore. Only its reader's own device may keep a copy. */
export function sendStoredFile(response, { path, mime }) {
  response.sendFile(path, {
    // The data folder may lie under a hidden one, such as ~/.local.
    dotfiles: 'allow',
    headers: {
      'Content-Type': mime,
      'Cache-Control': `private, max-age=${(365 * DAY) / SECOND}, immutable`,
      Vary: 'Authorization',
    },
  });
}
