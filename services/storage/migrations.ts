/**
 * Step n takes the database from storage format n to n + 1. A released step never changes: add
 * another. Every `sealed` column is ciphertext, as text because BLOBs come back corrupt on web.
 */
export const MIGRATIONS = [
  `CREATE TABLE spots (id TEXT PRIMARY KEY NOT NULL, sealed TEXT NOT NULL);
   CREATE TABLE catches (
     id TEXT PRIMARY KEY NOT NULL,
     spot_id TEXT REFERENCES spots (id) ON DELETE SET NULL,
     sealed TEXT NOT NULL);
   CREATE INDEX catches_by_spot ON catches (spot_id);
   CREATE TABLE plans (
     id TEXT PRIMARY KEY NOT NULL,
     spot_id TEXT REFERENCES spots (id) ON DELETE SET NULL,
     sealed TEXT NOT NULL);
   CREATE TABLE favourites (id TEXT PRIMARY KEY NOT NULL, sealed TEXT NOT NULL);
   CREATE TABLE secrets (id TEXT PRIMARY KEY NOT NULL, sealed TEXT NOT NULL);
   CREATE TABLE weather (
     id TEXT PRIMARY KEY NOT NULL,
     used INTEGER NOT NULL,
     sealed_cell TEXT NOT NULL,
     sealed TEXT NOT NULL);`,
];

export const TABLES = ['secrets', 'spots', 'catches', 'plans', 'favourites', 'weather'] as const;

/** The tables with a `spot_id` column. */
export const LINKED_TABLES = ['catches', 'plans'] as const;

export type Table = (typeof TABLES)[number];
