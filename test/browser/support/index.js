export { expect } from '@playwright/test';

export * from './accessibility.js';
export * from './files.js';
export * from './fixtures.js';
export * from './looks.js';
export * from './pages.js';
export * from './strings.js';
