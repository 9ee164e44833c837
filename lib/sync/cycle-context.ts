import type { Services } from '@/lib/services';

export type CycleContext = Pick<Services, 'api' | 'clock' | 'database'> & { token: string };
