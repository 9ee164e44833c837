import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextSection } from '@/components/settings/text-section';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import type { RootScreenProps } from '@/hooks/use-root-navigation';
import { version } from '@/package.json';

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const { t } = useTranslation(['about', 'player']);
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <View style={styles.identity}>
        <Logo />
        <Text centered>{t('tagline')}</Text>
        <Text variant="footnote">{t('version', { version })}</Text>
      </View>
      <Card tinted>
        <TextSection
          title={t('disclaimer.title')}
          paragraphs={t('disclaimer.paragraphs', { returnObjects: true })}
        />
      </Card>
      <ListGroup>
        <ListRow
          icon={TriangleAlert}
          tone="warning"
          title={t('player:warningSigns.title')}
          onPress={() => navigation.navigate('WarningSigns')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={Scale}
          title={t('licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
});
