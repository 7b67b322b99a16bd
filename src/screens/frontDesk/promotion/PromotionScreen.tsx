import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/common/ActionBar';
import { showSubmitToast } from '../../../components/common/showSubmitToast';
import {
  askConfirmation,
  Banner,
  Card,
  EmptyState,
  ErrorState,
  FormScreen,
  SkeletonList,
  Text,
  useDiscardGuard,
} from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { useNow } from '../../../hooks/useNow';
import { useSubmit } from '../../../hooks/useSubmit';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { buildPromotionRequest, fetchPromotionPreview } from '../../../services/api/frontDesk';
import { DAY_MS } from '../../../utils/dates';
import { GradeRow } from './components/GradeRow';
import { WithdrawalsCard } from './components/WithdrawalsCard';
import { buildPromotionPlan, getSuggestedDecision, needsDecision, type Decision } from './promotionPlan';

/** A second promotion within this time is probably a mistake. */
const RECENT_PROMOTION_MS = 300 * DAY_MS;

export function PromotionScreen(): ReactElement {
  const { t } = useTranslation('frontDesk', { keyPrefix: 'promotion' });
  const { formatDate } = useDates();
  const now = useNow();
  // A preview that was refetched after another device's promotion would promote everyone again.
  const {
    data: preview,
    error,
    refetch,
  } = useQuery({
    queryKey: ['promotionPreview'],
    queryFn: fetchPromotionPreview,
    staleTime: 'static',
    gcTime: 0,
  });
  const [requestId] = useState(randomUUID);
  const [decisions, setDecisions] = useState(new Map<string | null, Decision>());
  const [withdrawingIds, setWithdrawingIds] = useState<string[]>([]);
  const closeScreen = useDiscardGuard(decisions.size > 0 || withdrawingIds.length > 0);
  const { submit, isSubmitting } = useSubmit();

  if (!preview?.groups.length) {
    return (
      <FormScreen title={t('title')}>
        {preview && <EmptyState icon="user-graduate" title={t('empty')} />}
        {!preview && error && <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />}
        {!preview && !error && <SkeletonList />}
      </FormScreen>
    );
  }

  // The grades that need the operator come first, since they block the button.
  const groups = [
    ...preview.groups.filter(needsDecision),
    ...preview.groups.filter((group) => !needsDecision(group)),
  ].map((group) => ({
    ...group,
    decision: decisions.get(group.grade) ?? getSuggestedDecision(group),
  }));
  const { promotedCount, undecidedCount, ...changes } = buildPromotionPlan(groups, withdrawingIds);
  const summary = t('summary', { promotedCount, deactivatedCount: changes.deactivatedStudentIds.length });
  const { lastPromotedAt } = preview;
  const recentWarning =
    lastPromotedAt && now - Date.parse(lastPromotedAt) < RECENT_PROMOTION_MS
      ? t('recent', { date: formatDate(lastPromotedAt, 'full') })
      : null;

  async function applyPromotion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('confirmTitle'),
      message: [recentWarning, summary].filter(Boolean).join('\n'),
      confirmLabel: t('apply'),
      destructive: recentWarning !== null,
    });
    if (!isConfirmed) return;
    const result = await submit(buildPromotionRequest({ id: requestId, ...changes }, t('title')));
    showSubmitToast(result, t('done'));
    if (result.status !== 'refused') closeScreen();
  }

  return (
    <FormScreen
      title={t('title')}
      footer={
        <ActionBar
          summary={undecidedCount > 0 ? t('undecidedCount', { count: undecidedCount }) : summary}
          label={t('apply')}
          disabled={undecidedCount > 0 || promotedCount + changes.deactivatedStudentIds.length === 0}
          loading={isSubmitting}
          onPress={() => void applyPromotion()}
        />
      }
    >
      {recentWarning && <Banner tone="danger" message={recentWarning} />}
      <Text muted>{t('intro')}</Text>
      <WithdrawalsCard studentIds={withdrawingIds} onChange={setWithdrawingIds} />
      <Card divided>
        {groups.map((group) => (
          <GradeRow
            key={group.grade ?? ''}
            group={group}
            onChange={(decision) => setDecisions(new Map(decisions).set(group.grade, decision))}
          />
        ))}
      </Card>
    </FormScreen>
  );
}
