import { toInstant } from '@lanetend/rules';

import { fetchPhotoBytes, postPhoto } from '../lib/photosClient';
import { newId, timeOfId } from '../utils/ids';
import { failingAs } from '../utils/LocalFailure';

/**
 * The photos on this phone: those waiting to be sent, and those kept for the basement. A photo is
 * known by its id alone, which also says when it was taken, so no stored path can go stale.
 */
export class PhotoStore {
  #caller;
  #files;
  #onServer;

  /** The shelf `onServer` marks the photos that need no upload. */
  constructor({ caller, files, onServer }) {
    this.#caller = caller;
    this.#files = files;
    this.#onServer = onServer;
  }

  /** Moves a prepared photo in from a temporary address, and returns its id. */
  async adopt(uri) {
    const id = newId();
    await failingAs('storage', () => this.#files.adopt(id, uri));
    return id;
  }

  /** The same photo under a new id, because the server ties an id to one property. */
  async duplicate(id) {
    if (!(await this.has(id))) return id;
    const copyId = newId(timeOfId(id));
    await failingAs('storage', () => this.#files.copy(id, copyId));
    return copyId;
  }

  has(id) {
    return this.#files.has(id);
  }

  /** `{ uri, release }` for showing a photo, or null when it is not here. */
  open(id) {
    return this.#files.open(id);
  }

  /** A photo that is not here is taken to be the server's already, as a finding's may be. */
  async upload(id, propertyId) {
    if ((await this.#onServer.get(id)) || !(await this.has(id))) return;
    const file = await failingAs('photo_unreadable', () => this.#files.formPart(id));
    const takenAt = toInstant(timeOfId(id));
    await postPhoto({ caller: this.#caller, id, propertyId, takenAt, file });
    await this.#onServer.set(id, true);
  }

  forgetUpload(id) {
    return this.#onServer.remove(id);
  }

  async download(id) {
    if (await this.has(id)) return;
    const bytes = await fetchPhotoBytes({ caller: this.#caller, id });
    await this.#onServer.set(id, true);
    await failingAs('storage', () => this.#files.write(id, new Uint8Array(bytes)));
  }

  list() {
    return this.#files.list();
  }

  async remove(ids) {
    for (const id of ids) {
      await this.#files.remove(id);
      await this.forgetUpload(id);
    }
  }
}
