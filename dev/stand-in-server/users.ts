import type { Session } from '@/api/api-client';
import { createEmitter, type Emitter } from '@/lib/emitter';

import { Failure } from './failure';
import { OTHER_TEST_USER, TEST_USER } from './fixed-accounts';
import type { RecordRow } from './records';

export type User = {
  id: string;
  email: string;
  password?: string;
  /** Part of each token. Incrementing it revokes all sessions. */
  sessionGeneration: number;
  isDeleted: boolean;
  /** By `<type>:<id>`, in the order of their `ts`. */
  rows: Map<string, RecordRow>;
  lastTs: number;
  changes: Emitter<void>;
};

export type UserStore = {
  findUser(email: string): User | undefined;
  createUser(email: string, password?: string): User;
  createSession(user: User): Session;
  /** Throws a 401 failure for an unusable token. */
  authenticate(token: string): User;
  revokeSession(token: string): void;
  revokeAllSessions(user: User): void;
  deleteUser(user: User): void;
};

/**
 * A token is valid until it is revoked, and the fixed accounts have fixed ids. A test user's token
 * therefore outlives the server, which the preview creates again at each page load.
 */
export function createUserStore(): UserStore {
  const users: User[] = [];
  const revokedTokens = new Set<string>();
  let sessionCount = 0;

  function createUser(email: string, password?: string): User {
    const user: User = {
      id: `00000000-0000-4000-a000-${String(users.length + 1).padStart(12, '0')}`,
      email,
      password,
      sessionGeneration: 0,
      isDeleted: false,
      rows: new Map(),
      lastTs: 0,
      changes: createEmitter(),
    };
    users.push(user);
    return user;
  }

  for (const { email, password } of [TEST_USER, OTHER_TEST_USER]) createUser(email, password);

  return {
    findUser: (email) => users.find((user) => user.email === email && !user.isDeleted),
    createUser,
    createSession({ id, email, sessionGeneration }) {
      sessionCount += 1;
      return { token: `${id}.${sessionGeneration}.${sessionCount}`, userId: id, email };
    },
    authenticate(token) {
      const [userId, generation] = token.split('.');
      const user = users.find(({ id }) => id === userId);
      if (user?.isDeleted) throw new Failure(401, { code: 'account_deleted' });
      if (!user || user.sessionGeneration !== Number(generation) || revokedTokens.has(token)) {
        throw new Failure(401, { code: 'session_expired' });
      }
      return user;
    },
    revokeSession: (token) => void revokedTokens.add(token),
    revokeAllSessions(user) {
      user.sessionGeneration += 1;
      user.changes.emit();
    },
    deleteUser(user) {
      user.isDeleted = true;
      user.rows.clear();
      user.changes.emit();
    },
  };
}
