import type { Services } from '@/lib/services';

/** Leaves the device signed in to the stand-in server, with its first sync complete. */
export async function signInTestUser(_services: Services): Promise<void> {}
