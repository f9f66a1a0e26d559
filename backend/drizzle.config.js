import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './backend/src/**/*.schema.js',
  out: './backend/drizzle',
});
