import type { IconName } from '../../components/ui';
import { queryClient } from '../../services/api/queryClient';
import type { CsvField, Dataset } from '../../services/api/schema';
import type { Topic } from '../../services/sync/queueEntry';
import { refreshTopic } from '../../services/sync/topics';
import type { Tone } from '../../styles/theme';

export const DATASETS: Dataset[] = ['students', 'contacts', 'schedule', 'points', 'attendance'];

export const COUNTS_QUERY_KEY = ['datasetCounts'];

interface DatasetInfo {
  icon: IconName;
  tone: Tone;
  /** The columns that the import screen explains before a file is chosen. */
  guideFields: Partial<Record<CsvField, 'required' | 'numberOrName' | 'optional'>>;
  /** The datasets that a reset deletes. */
  resetScope: Dataset[];
  topics: Topic[];
}

const studentReference = { studentNo: 'numberOrName', name: 'numberOrName' } as const;

export const datasetInfo: Record<Dataset, DatasetInfo> = {
  students: {
    icon: 'user-graduate',
    tone: 'primary',
    guideFields: {
      studentNo: 'optional',
      name: 'required',
      reading: 'optional',
      grade: 'optional',
      guardianName: 'optional',
      guardianEmail: 'optional',
      relation: 'optional',
      notify: 'optional',
      notes: 'optional',
      active: 'optional',
      expectedDays: 'optional',
    },
    resetScope: ['students', 'contacts', 'points', 'attendance'],
    topics: ['students', 'attendance', 'points', 'messages'],
  },
  contacts: {
    icon: 'address-book',
    tone: 'primary',
    guideFields: {
      ...studentReference,
      guardianName: 'optional',
      guardianEmail: 'required',
      relation: 'optional',
      notify: 'optional',
    },
    resetScope: ['contacts'],
    topics: ['students', 'messages'],
  },
  schedule: {
    icon: 'calendar-alt',
    tone: 'primary',
    guideFields: {
      title: 'required',
      start: 'required',
      end: 'optional',
      allDay: 'optional',
      category: 'optional',
      notes: 'optional',
      closed: 'optional',
    },
    resetScope: ['schedule'],
    topics: ['schedule', 'attendance'],
  },
  points: {
    icon: 'star',
    tone: 'warning',
    guideFields: { ...studentReference, amount: 'required', reason: 'optional', at: 'required' },
    resetScope: ['points'],
    topics: ['points', 'students'],
  },
  attendance: {
    icon: 'door-open',
    tone: 'success',
    guideFields: { ...studentReference, type: 'required', at: 'required' },
    resetScope: ['attendance'],
    topics: ['attendance', 'students'],
  },
};

/** Refetches what an import or a reset of `dataset` has changed. */
export function refreshDataset(dataset: Dataset): void {
  datasetInfo[dataset].topics.forEach((topic) => refreshTopic(topic));
  void queryClient.invalidateQueries({ queryKey: COUNTS_QUERY_KEY });
}
