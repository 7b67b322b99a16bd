import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toWallClock } from '../utils/calendarDates';
import { fromZonedWallClock, type Instant, toZonedWallClock } from '../utils/dates';
import { useDates } from './useDates';

interface EventTime {
  /** The props of a DateTimeField. */
  fieldProps: {
    mode: 'datetime';
    label: string;
    value: string;
    error: string | undefined;
    onChange: (value: string) => void;
  };
  isChanged: boolean;
  /** Returns the chosen time as an ISO string, or shows an error and returns null if it is in the future. */
  validateTime: () => string | null;
}

/** Holds the time that staff choose for an event, in the school's zone. `initialTime` defaults to now. */
export function useEventTime(initialTime?: Instant): EventTime {
  const { t } = useTranslation('corrections');
  const { timeZone } = useDates();
  const [initialDate] = useState(() => new Date(initialTime ?? Date.now()));
  const initialValue = toWallClock(toZonedWallClock(initialDate, timeZone));
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string>();
  const isChanged = value !== initialValue;

  function onChange(newValue: string): void {
    setValue(newValue);
    setError(undefined);
  }

  function validateTime(): string | null {
    // An unchanged time keeps its seconds, which order it after an earlier event of the same minute.
    const date = isChanged ? fromZonedWallClock(value, timeZone) : initialDate;
    if (date.getTime() <= Date.now()) return date.toISOString();
    setError(t('futureTime'));
    return null;
  }

  return {
    fieldProps: { mode: 'datetime', label: t('time'), value, error, onChange },
    isChanged,
    validateTime,
  };
}
