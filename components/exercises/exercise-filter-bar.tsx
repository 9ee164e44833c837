import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import type { ExerciseFilters } from '@/lib/catalog/search';

import { JointFilterSheet } from './joint-filter-sheet';

const POSITION_FILTERS = [undefined, 'seated', 'floor'] as const;
const MAX_QUERY_LENGTH = 60;

type Props = { filters: ExerciseFilters; onChange: (filters: ExerciseFilters) => void };

export function ExerciseFilterBar({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { isLargeText } = useLayout();
  const [isJointSheetOpen, setIsJointSheetOpen] = useState(false);
  const jointLabel = filters.joint && t(`common:joints.${filters.joint}`);

  return (
    <View style={styles.bar}>
      <TextField
        hideLabel
        label={t('search')}
        placeholder={t(isLargeText ? 'shortSearch' : 'search')}
        value={filters.query}
        onChangeText={(query) => onChange({ ...filters, query })}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        leading={<Icon glyph={Search} color="textSecondary" />}
        trailing={
          filters.query !== '' && (
            <IconButton
              plain
              icon={X}
              label={t('clearSearch')}
              onPress={() => onChange({ ...filters, query: '' })}
            />
          )
        }
      />
      <View style={styles.chips}>
        {POSITION_FILTERS.map((position) => (
          <Chip
            key={position ?? 'all'}
            role="radio"
            label={position ? t(`common:positions.${position}`) : t('filters.all')}
            selected={filters.position === position}
            onPress={() => onChange({ ...filters, position })}
            style={styles.chip}
          />
        ))}
        <Chip
          role="button"
          label={jointLabel ?? t('filters.joint')}
          accessibilityLabel={jointLabel && t('filters.chosenJoint', { joint: jointLabel })}
          trailingIcon={ChevronDown}
          selected={filters.joint !== undefined}
          onPress={() => {
            Keyboard.dismiss();
            setIsJointSheetOpen(true);
          }}
          style={styles.chip}
        />
      </View>
      {isJointSheetOpen && (
        <JointFilterSheet
          selectedJoint={filters.joint}
          onSelect={(joint) => {
            onChange({ ...filters, joint });
            setIsJointSheetOpen(false);
          }}
          onClose={() => setIsJointSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxs, rowGap: SPACING.xs },
  chip: { flexGrow: 1 },
});
