import {findPostgres, startPostgres} from './postgres';

export default async function setup(project) {
  if (!findPostgres() && !process.env.CI) {
    console.warn(
      'PostgreSQL is not installed: the server suite runs on SQLite alone.',
    );
    return;
  }
  const cluster = await startPostgres();
  project.provide('postgresUrl', cluster.url);
  return cluster.remove;
}
