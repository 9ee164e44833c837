import type { Database } from '@/db/database';

/**
 * Keeps a late response of one session from reading or writing the rows of the next. The check
 * runs inside the database's queue, so that no sign-out can come between it and the callback.
 */
export function guardDatabase(database: Database, isStopped: () => boolean): Database {
  function guardCallback<Argument, Result>(
    callback: (argument: Argument) => Promise<Result>,
  ): (argument: Argument) => Promise<Result> {
    return async (argument) => {
      if (isStopped()) throw new Error('The sync engine of this session is stopped');
      return callback(argument);
    };
  }
  return {
    read: (query) => database.read(guardCallback(query)),
    write: (mutation, options) => database.write(guardCallback(mutation), options),
    subscribe: database.subscribe,
  };
}
