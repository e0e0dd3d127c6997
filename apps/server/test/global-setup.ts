import { connectDatabase } from '@pontiva/database/connection';
import { migrateDatabase } from '@pontiva/database/migrate';
import { scratchDatabase } from '../../../dev/postgres';

export default async function migrateTemplate(project) {
  const template = await scratchDatabase('template');
  const database = connectDatabase(template.url, console.error);
  await migrateDatabase(database);
  await database.pool.end();
  project.provide('template', template.name);
  return template.drop;
}
