import { formatJoints } from '@/lib/catalog/exclusion-text';
import type { Joint } from '@/lib/catalog/types';
import type { Locale } from '@/lib/records';

test.each<[Joint[], Locale, string]>([
  [[], 'en', ''],
  [['knees', 'hips', 'neck'], 'en', 'neck, hips and knees'],
  [['wrists', 'knees'], 'en', 'knees, wrists and hands'],
  [['knees', 'hips'], 'pt-PT', 'ancas e joelhos'],
])('formats %j in %s as "%s"', (joints, locale, expected) => {
  expect(formatJoints(joints, locale)).toBe(expected);
});
