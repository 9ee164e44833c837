import { formatList } from '@/lib/format';
import { getTranslator } from '@/lib/i18n';
import type { ExclusionReason } from '@/lib/plan/eligibility';
import type { Locale } from '@/lib/records';

import { type Joint, JOINTS } from './types';

/** Lower case, head to foot. The label of `wrists` contains a conjunction, so it ends the list. */
export function formatJoints(joints: readonly Joint[], locale: Locale): string {
  const t = getTranslator(locale, 'common');
  const formatJoint = (joint: Joint): string => t(`joints.${joint}`).toLowerCase();
  const labels = JOINTS.filter((joint) => joint !== 'wrists' && joints.includes(joint)).map(
    formatJoint,
  );
  return joints.includes('wrists')
    ? [...labels, formatJoint('wrists')].join(', ')
    : formatList(labels, locale);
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
