import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CorrectEventSheet } from '../../../../components/common/CorrectEventSheet';
import { RecordEventSheet } from '../../../../components/common/RecordEventSheet';
import { showSubmitToast } from '../../../../components/common/showSubmitToast';
import { Avatar, ListRow, Sheet, type IconName } from '../../../../components/ui';
import { useSubmit } from '../../../../hooks/useSubmit';
import { buildAbsenceRequest } from '../../../../services/api/frontDesk';
import type { BoardEntry } from '../todayBoard';

type CorrectedEvent = ComponentProps<typeof CorrectEventSheet>['event'];

interface EntrySheetProps {
  entry: BoardEntry;
  /** The attendance day; undefined while the server is unreachable. */
  date: string | undefined;
  onClose: () => void;
}

/** What staff can do about one student of the board. */
export function EntrySheet({
  entry: { section, student, visit },
  date,
  onClose,
}: EntrySheetProps): ReactElement {
  const { t } = useTranslation('frontDesk');
  const navigation = useNavigation();
  const { submit, isSubmitting } = useSubmit();
  const [isRecording, setIsRecording] = useState(false);
  const [correctedEvent, setCorrectedEvent] = useState<CorrectedEvent | null>(null);

  const { arrivalEventId, arrivedAt, departureEventId, leftAt } = visit ?? {};
  const isCheckOutMissing = section === 'missedCheckOuts';
  const recordedType = section === 'present' || isCheckOutMissing ? 'leave' : 'arrive';

  async function setAbsence(day: string, isAbsent: boolean): Promise<void> {
    const result = await submit(buildAbsenceRequest(student, day, isAbsent));
    onClose();
    showSubmitToast(result);
  }

  function openStudent(): void {
    onClose();
    navigation.navigate('StudentDetail', { studentId: student.id });
  }

  function renderAction(label: string, icon: IconName, onPress: () => void): ReactElement {
    return (
      <ListRow leading={<Avatar icon={icon} />} title={label} disabled={isSubmitting} onPress={onPress} />
    );
  }

  if (correctedEvent) return <CorrectEventSheet student={student} event={correctedEvent} onClose={onClose} />;
  if (isRecording) {
    const initialTime = isCheckOutMissing && arrivedAt ? arrivedAt : undefined;
    return (
      <RecordEventSheet
        student={student}
        initialType={recordedType}
        initialTime={initialTime}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={student.name} maxWidth={420} onClose={onClose}>
      <View>
        {recordedType === 'arrive'
          ? renderAction(t('actions.recordArrival'), 'sign-in-alt', () => setIsRecording(true))
          : renderAction(t('actions.recordDeparture'), 'sign-out-alt', () => setIsRecording(true))}
        {arrivalEventId &&
          arrivedAt &&
          renderAction(t('actions.correctArrival'), 'pen', () =>
            setCorrectedEvent({ id: arrivalEventId, type: 'arrive', at: arrivedAt }),
          )}
        {departureEventId &&
          leftAt &&
          renderAction(t('actions.correctDeparture'), 'pen', () =>
            setCorrectedEvent({ id: departureEventId, type: 'leave', at: leftAt }),
          )}
        {date &&
          section === 'expected' &&
          renderAction(t('actions.markAbsent'), 'user-slash', () => void setAbsence(date, true))}
        {date &&
          section === 'absent' &&
          renderAction(t('actions.unmarkAbsent'), 'undo', () => void setAbsence(date, false))}
        {renderAction(t('actions.openStudent'), 'user-graduate', openStudent)}
      </View>
    </Sheet>
  );
}
