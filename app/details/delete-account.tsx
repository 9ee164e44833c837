import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { FormHeading } from '@/components/account/form-heading';
import { FormScreen } from '@/components/account/form-screen';
import { IconLine } from '@/components/account/icon-line';
import { RequestFailureBanner } from '@/components/account/request-failure-banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/design-tokens';
import { useAccount } from '@/hooks/use-account';
import { useRequest } from '@/hooks/use-request';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { isDeletionConfirmed } from '@/lib/account/credentials';

const DELETED_ITEMS = [
  { key: 'plan', icon: ClipboardList },
  { key: 'history', icon: ChartColumn },
  { key: 'reminders', icon: Bell },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useRootNavigation();
  const deletion = useRequest(useAccount().deleteAccount);
  const [text, setText] = useState('');
  const word = t('deletion.word');

  function deleteAccount(): void {
    Keyboard.dismiss();
    deletion.run();
  }

  return (
    <FormScreen
      header={<ScreenHeader title={t('deletion.action')} />}
      primaryButton={
        <>
          <RequestFailureBanner failure={deletion.failure} action="deletion" />
          <Button
            variant="danger"
            icon={Trash}
            label={t('deletion.action')}
            disabled={!isDeletionConfirmed(text, word)}
            busy={deletion.isPending}
            onPress={deleteAccount}
          />
        </>
      }
      secondaryButton={
        <Button
          variant="neutral"
          label={t('deletion.cancel')}
          disabled={deletion.isPending}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <FormHeading title={t('deletion.title')}>{t('deletion.subtitle')}</FormHeading>
      <Card>
        <Text variant="footnote">{t('deletion.listTitle')}</Text>
        {DELETED_ITEMS.map(({ key, icon }) => (
          <IconLine key={key} icon={icon} iconColor="textSecondary" variant="label">
            {t(`deletion.items.${key}`)}
          </IconLine>
        ))}
      </Card>
      <IconLine icon={Info} style={styles.healthNote}>
        {t('deletion.healthNote')}
      </IconLine>
      <TextField
        label={t('deletion.fieldLabel', { word })}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  healthNote: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xxs },
});
