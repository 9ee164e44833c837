import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountSection } from '@/components/account/account-section';
import { AppSection } from '@/components/settings/app-section';
import { DataSection } from '@/components/settings/data-section';
import { PlanSection } from '@/components/settings/plan-section';
import { HeadingRow } from '@/components/ui/heading-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { useRootNavigation } from '@/hooks/use-root-navigation';

/** The window width that fits two columns as wide as a phone's one. */
const TWO_COLUMN_WIDTH = 740;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'about', 'common']);
  const navigation = useRootNavigation();
  const { width, isLargeText } = useLayout();
  const hasTwoColumns = width >= TWO_COLUMN_WIDTH && !isLargeText;
  const columnStyle = [styles.sections, hasTwoColumns && styles.column];
  return (
    <Screen isTab>
      <HeadingRow variant="largeTitle" title={t('common:tabs.Settings')} />
      <View style={hasTwoColumns ? styles.columns : styles.sections}>
        <View style={columnStyle}>
          <PlanSection />
          <AppSection />
        </View>
        <View style={columnStyle}>
          <DataSection />
          <AccountSection />
          <ListGroup>
            <ListRow
              icon={Info}
              title={t('about:title')}
              description={t('aboutDescription')}
              onPress={() => navigation.navigate('About')}
            />
          </ListGroup>
          <Text variant="footnote" centered>
            {t('footer')}
          </Text>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1 },
});
