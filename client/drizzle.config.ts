import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/adapters/sqlite/schema.ts',
  out: './src/adapters/sqlite/migrations',
});
