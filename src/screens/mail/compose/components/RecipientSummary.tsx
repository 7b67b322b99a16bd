import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton, Text } from '../../../../components/ui';
import type { Draft } from '../draft';
import { usePreview } from '../usePreview';

export function RecipientSummary(): ReactElement {
  const { t } = useTranslation('mail');
  const audience = useWatch<Draft, 'audience'>({ name: 'audience' });
  const { data, isError } = usePreview({ audience, subject: '', body: '' });

  function renderCounts(): ReactElement {
    if (isError) return <Text muted>{t('countUnavailable')}</Text>;
    if (!data) return <Skeleton width={120} />;
    if (data.recipientCount === 0) return <Text muted>{t('noRecipients')}</Text>;
    return (
      <>
        <Text variant="label">{t('recipientCount', { count: data.recipientCount })}</Text>
        <Text variant="caption" muted>
          {t('studentCount', { count: data.studentCount })}
        </Text>
      </>
    );
  }

  return <View style={styles.summary}>{renderCounts()}</View>;
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
