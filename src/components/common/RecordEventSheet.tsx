import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEventTime } from '../../hooks/useEventTime';
import { useSubmit } from '../../hooks/useSubmit';
import { buildManualEventRequest } from '../../services/api/events';
import type { EventType, StudentResponse } from '../../services/api/schema';
import { useSchoolStore } from '../../store/schoolStore';
import type { Instant } from '../../utils/dates';
import { Button, DateTimeField, SegmentedControl, Sheet, SwitchRow } from '../ui';
import { showSubmitToast } from './showSubmitToast';
import { StudentCaption } from './StudentCaption';

const EVENT_TYPES = ['arrive', 'leave'] as const;

interface RecordEventSheetProps {
  student: StudentResponse;
  /** Defaults to the type that changes the student's presence. */
  initialType?: EventType;
  /** Defaults to now. When it is given, the mail switch starts off. */
  initialTime?: Instant;
  onClose: () => void;
}

/** Records an arrival or departure on a student's behalf, with or without mail. */
export function RecordEventSheet({
  student,
  initialType,
  initialTime,
  onClose,
}: RecordEventSheetProps): ReactElement {
  const { t } = useTranslation(['corrections', 'common']);
  const { submit, isSubmitting } = useSubmit();
  const { fieldProps, isChanged, validateTime } = useEventTime(initialTime);
  const [type, setType] = useState(initialType ?? (student.presence === 'in' ? 'leave' : 'arrive'));
  const [isMailRequested, setIsMailRequested] = useState(initialTime === undefined);
  const isMailEnabled = useSchoolStore(
    ({ school }) => school?.[type === 'arrive' ? 'notifyArrive' : 'notifyLeave'],
  );
  const hasRecipients = student.guardians.some(({ notify }) => notify);
  const canSendMail = isMailEnabled === true && hasRecipients;
  const sendMail = canSendMail && isMailRequested;
  const unavailableHint = t(hasRecipients ? 'record.mailDisabled' : 'record.noRecipients');

  async function recordEvent(): Promise<void> {
    const at = validateTime();
    if (at === null) return;
    const result = await submit(buildManualEventRequest(student, { type, at, sendMail }));
    if (result.status !== 'refused') onClose();
    showSubmitToast(result, t(`record.saved.${type}`, { name: student.name }));
  }

  return (
    <Sheet
      title={t('record.title')}
      isDirty={isChanged}
      onClose={onClose}
      footer={<Button label={t('common:save')} loading={isSubmitting} onPress={() => void recordEvent()} />}
    >
      <StudentCaption name={student.name} />
      <SegmentedControl
        options={EVENT_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <DateTimeField {...fieldProps} />
      <SwitchRow
        label={t('record.sendMail')}
        hint={canSendMail ? t('record.sendMailHint') : unavailableHint}
        value={sendMail}
        disabled={!canSendMail}
        onChange={setIsMailRequested}
      />
    </Sheet>
  );
}
