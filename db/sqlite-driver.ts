export type SqliteDriver = {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, parameters: unknown[]): Promise<unknown[][]>;
};
