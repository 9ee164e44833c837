import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextSection } from '@/components/settings/text-section';
import { Button } from '@/components/ui/button';
import { CardSegment } from '@/components/ui/card-segment';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { packages, paragraphs } from '@/constants/licences.json';

type PackageLicence = (typeof packages)[number];

const NOTES = ['font', 'voices', 'software'] as const;

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation(['about', 'common']);
  const insets = useSafeAreaInsets();
  const [selected, setSelected] = useState<PackageLicence | null>(null);
  return (
    <Screen scrolls={false} header={<ScreenHeader title={t('licences.title')} />}>
      <FlatList
        data={packages}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={
          <View style={styles.notes}>
            {NOTES.map((name) => (
              <TextSection
                key={name}
                title={t(`licences.${name}.title`)}
                paragraphs={[t(`licences.${name}.text`)]}
              />
            ))}
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === packages.length - 1}>
            <ListRow
              title={item.name}
              description={item.licence}
              onPress={() => setSelected(item)}
            />
          </CardSegment>
        )}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      />
      {selected && (
        <Sheet
          title={selected.name}
          message={selected.licence}
          onClose={() => setSelected(null)}
          footer={
            <Button variant="neutral" label={t('common:close')} onPress={() => setSelected(null)} />
          }
        >
          {selected.paragraphIndexes.map((paragraphIndex, index) => (
            <Text key={index} variant="footnote" accessibilityLanguage="en">
              {paragraphs[paragraphIndex]}
            </Text>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  notes: { gap: SPACING.xl, paddingVertical: SPACING.sm },
});
