import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormErrorBanner } from '../../../components/common/FormErrorBanner';
import { showSubmitToast } from '../../../components/common/showSubmitToast';
import { StudentCaption } from '../../../components/common/StudentCaption';
import {
  askConfirmation,
  Button,
  FormTextField,
  SegmentedControl,
  Sheet,
  Text,
} from '../../../components/ui';
import { useSubmit } from '../../../hooks/useSubmit';
import { setFormError } from '../../../services/api/errorMessages';
import {
  buildAddPointsRequest,
  buildDeletePointsRequest,
  buildUpdatePointsRequest,
} from '../../../services/api/points';
import type { HistoryPoints, StudentResponse } from '../../../services/api/schema';
import { colors } from '../../../styles/theme';
import { pickChangedFields } from '../../../utils/changedFields';
import { createPointsSchema, parseAmount, type PointsFormValues, toPointsFormValues } from '../pointsForm';
import { SuggestionChips } from './SuggestionChips';

const DIRECTIONS = ['award', 'spend'] as const;
const QUICK_AMOUNTS = { award: ['1', '3', '5', '10', '20'], spend: ['10', '30', '50', '100', '200'] };

interface PointsSheetProps {
  student: StudentResponse;
  /** The entry to correct. Without it, the sheet adds one. */
  entry?: HistoryPoints;
  onClose: () => void;
}

export function PointsSheet({ student, entry, onClose }: PointsSheetProps): ReactElement {
  const { t } = useTranslation(['studentDetail', 'common']);
  const { submit, isSubmitting } = useSubmit();
  const form = useForm({
    defaultValues: toPointsFormValues(entry),
    resolver: zodResolver(createPointsSchema()),
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const [direction, amountText] = useWatch({ control, name: ['direction', 'amount'] });
  // The roster includes a submitted entry at once, which would count it twice in the preview.
  const [initialBalance] = useState(student.pointsTotal);
  const balanceWithoutEntry = initialBalance - (entry?.amount ?? 0);
  const amount = parseAmount({ direction, amount: amountText });
  const newBalance = amount === null ? initialBalance : balanceWithoutEntry + amount;

  async function saveEntry({ reason }: PointsFormValues): Promise<void> {
    if (amount === null) return;
    const fields = { amount, reason };
    const result = await submit(
      entry
        ? buildUpdatePointsRequest(student, entry.id, pickChangedFields<typeof fields>(entry, fields))
        : buildAddPointsRequest(student, fields),
    );
    if (result.status === 'refused') return setFormError(form, result.error);
    onClose();
    showSubmitToast(result, t('points.saved'));
  }

  async function deleteEntry(entryId: string): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('points.removeTitle'),
      message: t('points.removeMessage', { balance: balanceWithoutEntry }),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await submit(buildDeletePointsRequest(student, entryId));
    if (result.status !== 'refused') onClose();
    showSubmitToast(result, t('points.removed'));
  }

  return (
    <Sheet
      title={t(entry ? 'points.editTitle' : 'addPoints')}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button label={t('common:save')} loading={isSubmitting} onPress={form.handleSubmit(saveEntry)} />
      }
    >
      <StudentCaption name={student.name}>
        <Text variant="subheading" color={colors.warningText} aria-live="polite">
          {t(newBalance === initialBalance ? 'points.balance' : 'points.balanceChange', {
            before: initialBalance,
            after: newBalance,
          })}
        </Text>
      </StudentCaption>
      <SegmentedControl
        options={DIRECTIONS.map((value) => ({ value, label: t(`points.${value}`) }))}
        value={direction}
        onChange={(value) => form.setValue('direction', value, { shouldDirty: true })}
      />
      <FormTextField
        control={control}
        name="amount"
        kind="digits"
        label={t('points.amount')}
        hint={amount !== null && newBalance < 0 ? t('points.negativeBalance') : undefined}
      />
      <SuggestionChips control={control} name="amount" suggestions={QUICK_AMOUNTS[direction]} />
      <FormTextField control={control} name="reason" label={t('points.reason')} />
      <SuggestionChips
        control={control}
        name="reason"
        suggestions={Object.values(t(`points.${direction}Reasons`, { returnObjects: true }))}
      />
      <FormErrorBanner control={form.control} />
      {entry && (
        <Button
          variant="dangerLink"
          icon="trash-alt"
          label={t('points.remove')}
          disabled={isSubmitting}
          onPress={() => void deleteEntry(entry.id)}
        />
      )}
    </Sheet>
  );
}
