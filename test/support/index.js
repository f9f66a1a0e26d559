export * from './caller.js';
export * from './documents.js';
export * from './equipment.js';
export * from './inspections.js';
export * from './office.js';
export * from './orders.js';
export * from './photos.js';
export * from './server-process.js';
