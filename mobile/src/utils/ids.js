import { v7 } from 'uuid';

import { siteNow } from './siteClock';

/** A version 7 UUID, whose first 48 bits are the time at which it was made. */
export const newId = (time = siteNow()) => v7({ msecs: time });

export const timeOfId = (id) => parseInt(id.slice(0, 8) + id.slice(9, 13), 16);

export const idsIn = (text) => text.match(/[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g) ?? [];
