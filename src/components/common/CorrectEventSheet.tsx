import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDates } from '../../hooks/useDates';
import { useEventTime } from '../../hooks/useEventTime';
import { useSubmit } from '../../hooks/useSubmit';
import {
  buildCorrectionMailRequest,
  buildDeleteEventRequest,
  buildUpdateEventRequest,
} from '../../services/api/events';
import type { HistoryEvent, StudentResponse } from '../../services/api/schema';
import { askConfirmation, Banner, Button, DateTimeField, Sheet } from '../ui';
import { RecordEventSheet } from './RecordEventSheet';
import { showSubmitToast } from './showSubmitToast';
import { StudentCaption } from './StudentCaption';

interface CorrectEventSheetProps {
  student: StudentResponse;
  event: Pick<HistoryEvent, 'id' | 'type' | 'at'> &
    Partial<Pick<HistoryEvent, 'mailStatus' | 'isCheckOutMissing'>>;
  onClose: () => void;
}

/** Changes an event's time, deletes it with the offer of a correction mail, or adds its missing departure. */
export function CorrectEventSheet({ student, event, onClose }: CorrectEventSheetProps): ReactElement {
  const { t } = useTranslation(['corrections', 'common']);
  const { formatDateTime } = useDates();
  const { submit, isSubmitting } = useSubmit();
  const { fieldProps, isChanged, validateTime } = useEventTime(event.at);
  const [isAddingDeparture, setIsAddingDeparture] = useState(false);

  async function changeTime(): Promise<void> {
    const at = validateTime();
    if (at === null) return;
    const result = await submit(buildUpdateEventRequest(student, event.id, { at }));
    if (result.status !== 'refused') onClose();
    showSubmitToast(result);
  }

  function offerCorrectionMail(isDeletionSaved: boolean): Promise<boolean> {
    return askConfirmation({
      title: t('correctionMail.title'),
      message: t(isDeletionSaved ? 'correctionMail.sentMessage' : 'correctionMail.unknownMessage'),
      confirmLabel: t('correctionMail.send'),
      cancelLabel: t('correctionMail.skip'),
    });
  }

  async function deleteEvent(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('remove.title'),
      message: t(`remove.message.${event.type}`, {
        name: student.name,
        time: formatDateTime(event.at, 'monthDay'),
      }),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const deletion = await submit(buildDeleteEventRequest(student, event.id));
    if (deletion.status === 'refused') return showSubmitToast(deletion);

    // Without a response the outcome is unknown. The server sends no correction for mail that did not go.
    const isMailDispatched = deletion.status === 'saved' ? deletion.data?.isMailDispatched : undefined;
    const mayBeDispatched = isMailDispatched ?? event.mailStatus !== null;
    if (mayBeDispatched && (await offerCorrectionMail(isMailDispatched === true))) {
      const result = await submit(buildCorrectionMailRequest(student, event.id));
      const isQueued = result.status === 'saved' && result.data?.recipientCount !== 0;
      showSubmitToast(result, t(isQueued ? 'correctionMail.queued' : 'remove.done'));
    } else {
      showSubmitToast(deletion, t('remove.done'));
    }
    onClose();
  }

  if (isAddingDeparture) {
    return (
      <RecordEventSheet student={student} initialType="leave" initialTime={event.at} onClose={onClose} />
    );
  }
  return (
    <Sheet
      title={t(`edit.title.${event.type}`)}
      isDirty={isChanged}
      onClose={onClose}
      footer={
        <Button
          label={t('common:save')}
          loading={isSubmitting}
          disabled={!isChanged}
          onPress={() => void changeTime()}
        />
      }
    >
      <StudentCaption name={student.name} />
      {event.isCheckOutMissing && (
        <Banner
          message={t('edit.noCheckOut')}
          action={{ label: t('edit.addDeparture'), onPress: () => setIsAddingDeparture(true) }}
        />
      )}
      <DateTimeField {...fieldProps} hint={t('edit.hint')} />
      <Button
        variant="dangerLink"
        icon="trash-alt"
        label={t('remove.action')}
        disabled={isSubmitting}
        onPress={() => void deleteEvent()}
      />
    </Sheet>
  );
}
