import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextSection } from '@/components/settings/text-section';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SPACING } from '@/constants/design-tokens';

const HIGHLIGHTS = [
  { name: 'noTracking', icon: EyeOff },
  { name: 'ownerOnly', icon: Lock },
  { name: 'deletable', icon: Trash },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('about');
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <ListGroup>
        {HIGHLIGHTS.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} title={t(`privacy.highlights.${name}`)} />
        ))}
      </ListGroup>
      <View style={styles.sections}>
        {t('privacy.sections', { returnObjects: true }).map(({ title, paragraphs }) => (
          <TextSection key={title} title={title} paragraphs={paragraphs} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.xl, paddingTop: SPACING.sm } });
