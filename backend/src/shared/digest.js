import { createHash } from 'node:crypto';

export const digestOf = (content) => createHash('sha256').update(content).digest('base64url');
