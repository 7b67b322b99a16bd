import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { FormErrorBanner } from '../../../components/common/FormErrorBanner';
import { Banner, Button, FormTextField, Sheet, showToast, Skeleton, Text } from '../../../components/ui';
import { useCsvExport } from '../../../hooks/useCsvExport';
import { useOnlineSubmit } from '../../../hooks/useOnlineSubmit';
import { resetDataset } from '../../../services/api/datasets';
import type { Dataset } from '../../../services/api/schema';
import { colors, spacing } from '../../../styles/theme';
import { createPinSchema } from '../../../utils/credentialSchemas';
import { datasetInfo, refreshDataset } from '../datasets';
import { useDatasetCounts } from '../useDatasetCounts';

const CONFIRMATION_WORD = 'RESET';

export function ResetSheet({ dataset, onClose }: { dataset: Dataset; onClose: () => void }): ReactElement {
  const { t } = useTranslation('data');
  // A Japanese keyboard may type the word in full-width letters.
  const isConfirmationWord = (text: string): boolean => text.normalize('NFKC').trim() === CONFIRMATION_WORD;
  const form = useForm({
    resolver: zodResolver(
      z.object({
        confirmation: z.string().refine(isConfirmationWord, t('reset.confirmationMismatch')),
        pin: createPinSchema(),
      }),
    ),
    defaultValues: { confirmation: '', pin: '' },
  });
  const submit = useOnlineSubmit(form, async ({ pin }) => {
    await resetDataset(dataset, { confirmation: CONFIRMATION_WORD, pin });
    refreshDataset(dataset);
    onClose();
    showToast({ message: t('reset.done', { name: t(`${dataset}.name`) }) });
  });

  return (
    <Sheet
      title={t(`${dataset}.reset`)}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          icon="trash-alt"
          label={t('reset.submit')}
          loading={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <Banner
        tone="danger"
        icon="exclamation-triangle"
        message={t('reset.warning', { kept: t(`${dataset}.kept`) })}
      />
      <View>
        <Text variant="label">{t('reset.deleted')}</Text>
        {datasetInfo[dataset].resetScope.map((deleted) => (
          <DeletedDataset key={deleted} dataset={deleted} />
        ))}
      </View>
      <FormErrorBanner control={form.control} />
      <FormTextField
        control={form.control}
        name="confirmation"
        label={t('reset.confirmation')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <FormTextField control={form.control} name="pin" kind="pin" label={t('reset.pin')} />
    </Sheet>
  );
}

function DeletedDataset({ dataset }: { dataset: Dataset }): ReactElement {
  const { t } = useTranslation('data');
  const counts = useDatasetCounts();
  const { exportCsv, isExporting } = useCsvExport(dataset);
  const count = counts.data?.[dataset];
  return (
    <View style={styles.row}>
      <View style={styles.description}>
        <Text>{t(`${dataset}.name`)}</Text>
        {counts.isPending && <Skeleton width={48} height={14} />}
        {count !== undefined && (
          <Text bold color={colors.dangerText}>
            {t(dataset === 'students' ? 'reset.studentCount' : 'reset.recordCount', { count })}
          </Text>
        )}
      </View>
      <Button
        variant="link"
        icon="file-export"
        label={t('reset.exportFirst')}
        accessibilityLabel={t(`${dataset}.export`)}
        loading={isExporting}
        disabled={count === 0}
        onPress={exportCsv}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
