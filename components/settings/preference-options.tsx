import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionRow } from '@/components/ui/option-row';
import { SPACING } from '@/constants/design-tokens';
import { usePreferences, useSavePreferences } from '@/hooks/use-preferences';
import type { Preferences } from '@/lib/preferences';

type ChoiceName = 'locale' | 'theme' | 'figureAppearance';

type Props<Name extends ChoiceName> = {
  name: Name;
  options: { value: Preferences[Name]; label: string; description?: string; leading?: ReactNode }[];
};

export function PreferenceOptions<Name extends ChoiceName>({
  name,
  options,
}: Props<Name>): ReactElement {
  const preferences = usePreferences();
  const savePreferences = useSavePreferences();
  return (
    <View role="radiogroup" style={styles.options}>
      {options.map(({ value, ...option }) => (
        <OptionRow
          key={value}
          kind="radio"
          selected={value === preferences[name]}
          onPress={() => savePreferences.run({ [name]: value })}
          {...option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.xs, paddingBottom: SPACING.xs } });
