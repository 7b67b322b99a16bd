import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmit } from '../../hooks/useSubmit';
import type { SchoolResponse, SchoolUpdate } from '../../services/api/schema';
import { buildUpdateSchoolRequest } from '../../services/api/school';
import type { SubmitResult } from '../../services/sync/queue';
import { listWaitingEntries } from '../../services/sync/queueEntry';
import { useQueueStore } from '../../store/queueStore';
import { setSchool, useSchoolStore } from '../../store/schoolStore';

interface SchoolEditor {
  /** The school with this device's unsent edits applied. Null only during a sign-out. */
  school: SchoolResponse | null;
  updateSchool: (changes: SchoolUpdate) => Promise<SubmitResult<SchoolResponse>>;
}

export function useSchoolEditor(): SchoolEditor {
  const { t } = useTranslation('settings');
  const { submit } = useSubmit();
  const savedSchool = useSchoolStore((state) => state.school);
  const entries = useQueueStore((state) => state.entries);
  // Covers the time before an edit is in the queue and after it has left it, so that a control never jumps back.
  const [submittingEdits, setSubmittingEdits] = useState<SchoolUpdate[]>([]);

  async function updateSchool(changes: SchoolUpdate): Promise<SubmitResult<SchoolResponse>> {
    setSubmittingEdits((edits) => [...edits, changes]);
    const result = await submit(buildUpdateSchoolRequest(changes, t('title')));
    if (result.status === 'saved' && result.data) void setSchool(result.data);
    setSubmittingEdits((edits) => edits.filter((edit) => edit !== changes));
    return result;
  }

  const queuedEdits = listWaitingEntries(entries, 'school').map(
    (entry) => entry.request.body as SchoolUpdate,
  );
  const school: SchoolResponse | null =
    savedSchool && Object.assign({}, savedSchool, ...queuedEdits, ...submittingEdits);
  return { school, updateSchool };
}
