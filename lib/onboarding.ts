import type { Reader } from '@/db/database';
import { plans } from '@/db/schema';

/** Onboarding ends when the first plan is stored. */
export async function hasPlan(reader: Reader): Promise<boolean> {
  return (await reader.$count(plans)) > 0;
}
