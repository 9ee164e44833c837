// Hooks and screens may not import `db`; these types are their view of it.
export type { Database, Reader, Transaction } from '@/db/database';
