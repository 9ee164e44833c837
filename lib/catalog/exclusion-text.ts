import { getTranslator } from '@/lib/i18n';
import type { ExclusionReason } from '@/lib/plan/eligibility';
import type { Locale } from '@/lib/records';

import { type Joint, JOINTS } from './types';

/** Lower case, head to foot, and joined by commas only: "wrists and hands" holds a conjunction. */
export function formatJoints(joints: readonly Joint[], locale: Locale): string {
  const t = getTranslator(locale, 'common');
  return JOINTS.filter((joint) => joints.includes(joint))
    .map((joint) => t(`joints.${joint}`).toLowerCase())
    .join(', ');
}

export function formatExclusionReason(reason: ExclusionReason, locale: Locale): string {
  const t = getTranslator(locale, 'library');
  switch (reason.kind) {
    case 'painfulJoints':
      return t('exclusions.painfulJoints', { joints: formatJoints(reason.joints, locale) });
    case 'condition':
      return t('exclusions.condition', {
        condition: getTranslator(locale, 'common')(`conditions.${reason.condition}`),
      });
    default:
      return t(`exclusions.${reason.kind}`);
  }
}
