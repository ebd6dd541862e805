import type { Person } from '@doorstep/contract';
import { compiledOnce } from '../../platform/database/compiled';
import type { Db } from '../../platform/database/database';

export interface PersonRow {
  id: string;
  displayName: string;
  photoUrl: string | null;
  deletedAt: number | null;
}

/** For a query that joins `users` itself. */
export function toPerson(row: PersonRow): Person {
  const deleted = row.deletedAt !== null;
  return {
    id: row.id,
    displayName: deleted ? 'Former resident' : row.displayName,
    photoUrl: row.photoUrl,
    deleted,
  };
}

const readPeople = compiledOnce((db, userIds: string[]) =>
  db
    .selectFrom('users')
    .select(['id', 'displayName', 'photoUrl', 'deletedAt'])
    .where('id', 'in', userIds),
);

/** Reads all of these people at once, and returns a look-up by id. */
export async function loadPeople(
  db: Db,
  userIds: string[],
): Promise<(userId: string) => Person> {
  const rows =
    userIds.length > 0 ? await readPeople(db, [...new Set(userIds)]) : [];
  const people = new Map(rows.map(row => [row.id, toPerson(row)]));
  return userId => {
    const person = people.get(userId);
    if (!person) throw new Error('This person was not among those loaded');
    return person;
  };
}

export async function loadPerson(db: Db, userId: string): Promise<Person> {
  return (await loadPeople(db, [userId]))(userId);
}
