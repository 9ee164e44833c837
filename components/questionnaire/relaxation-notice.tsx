import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { isRelaxationRoutine, type KnownAnswers } from '@/lib/questionnaire/advice';

type Props = { answers: KnownAnswers };

export function RelaxationNotice({ answers }: Props): ReactElement | null {
  const { t } = useTranslation('questionnaire');
  if (!isRelaxationRoutine(answers)) return null;
  return (
    <Banner tone="info" icon={Wind} title={t('relaxation.title')} message={t('relaxation.body')} />
  );
}
