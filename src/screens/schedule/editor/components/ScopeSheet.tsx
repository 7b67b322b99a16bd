import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, ListRow, Sheet } from '../../../../components/ui';
import { useDates } from '../../../../hooks/useDates';
import type { SeriesScope } from '../../../../services/api/schema';
import type { CalendarDate } from '../../../../utils/calendarDates';

export interface ScopeQuestion {
  action: 'save' | 'delete';
  /** The date of the occurrence that is being edited. */
  date: CalendarDate;
  onChoose: (scope: SeriesScope) => void;
}

const iconByScope = { this: 'calendar-day', following: 'calendar-week' } as const;

/** Asks whether a change to a weekly series applies to one occurrence or also to the later ones. */
export function ScopeSheet({
  action,
  date,
  onChoose,
  onClose,
}: ScopeQuestion & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('schedule');
  const dateText = useDates().formatDateKey(date);
  return (
    <Sheet title={t(`scope.${action}`)} onClose={onClose}>
      <Card divided>
        {(['this', 'following'] as const).map((scope) => (
          <ListRow
            key={scope}
            chevron
            title={t(`scope.${scope}`)}
            accessibilityLabel={t(`scope.${scope}`)}
            subtitle={scope === 'this' ? dateText : t('scope.followingHint', { date: dateText })}
            leading={<Avatar icon={iconByScope[scope]} tone={action === 'delete' ? 'danger' : 'primary'} />}
            onPress={() => {
              onClose();
              onChoose(scope);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
