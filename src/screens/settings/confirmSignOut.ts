import { askConfirmation } from '../../components/ui';
import { i18n } from '../../i18n';
import { signOut } from '../../services/sync/session';
import { useQueueStore } from '../../store/queueStore';

const MAX_LISTED_ENTRIES = 5;

/** Names the unsent entries, if any, and signs out when the user confirms. */
export async function confirmSignOut(): Promise<void> {
  const t = i18n.getFixedT(null, 'settings', 'signOut');
  const { entries } = useQueueStore.getState();
  const lines = entries.slice(0, MAX_LISTED_ENTRIES).map(({ request }) => `• ${request.label}`);
  if (entries.length > lines.length) lines.push(t('moreEntries', { count: entries.length - lines.length }));

  const question =
    entries.length === 0
      ? { title: t('title'), message: t('message') }
      : {
          title: t('unsentTitle', { count: entries.length }),
          message: `${lines.join('\n')}\n\n${t('unsentMessage')}`,
        };
  if (await askConfirmation({ ...question, confirmLabel: t('action'), destructive: true })) await signOut();
}
