import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createStylesHook, useTheme } from '@/hooks/use-theme';

import { ErrorState } from './error-state';

type Props = { query: Pick<UseQueryResult, 'isError' | 'refetch'> };

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {query.isError ? (
        <ErrorState kind="load" onRetry={() => void query.refetch()} />
      ) : (
        <ActivityIndicator aria-label={t('loading')} size="large" color={colors.accentGraphic} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexGrow: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
