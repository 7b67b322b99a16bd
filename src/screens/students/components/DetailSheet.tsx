import type { ReactElement } from 'react';

import { CorrectEventSheet } from '../../../components/common/CorrectEventSheet';
import { RecordEventSheet } from '../../../components/common/RecordEventSheet';
import type { StudentResponse } from '../../../services/api/schema';
import type { HistoryItem } from '../../../services/api/students';
import { PointsSheet } from './PointsSheet';

/** An action, or the history item to correct. */
export type SheetTarget = 'addPoints' | 'recordEvent' | HistoryItem;

interface DetailSheetProps {
  target: SheetTarget;
  student: StudentResponse;
  onClose: () => void;
}

export function DetailSheet({ target, ...props }: DetailSheetProps): ReactElement {
  if (target === 'addPoints') return <PointsSheet {...props} />;
  if (target === 'recordEvent') return <RecordEventSheet {...props} />;
  if (target.type === 'points') return <PointsSheet entry={target} {...props} />;
  return <CorrectEventSheet event={target} {...props} />;
}
