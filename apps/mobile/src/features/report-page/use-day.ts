import { input } from '@grain/ledger';
import { useState } from 'react';

const realDay = input.required(input.day, 'Enter a date');

export interface DayChoice {
  /** The last real day that was typed, so that a report stays put while a date is half written. */
  day: string;
  /** For a DateInput. */
  field: { value: string; onChange: (typed: string) => void; onBlur: () => void };
}

export function useDay(initial: string): DayChoice {
  const [{ day, value }, setState] = useState({ day: initial, value: initial });
  return {
    day,
    field: {
      value,
      onChange: (typed) => setState({ value: typed, day: realDay.safeParse(typed).data ?? day }),
      onBlur: () => setState({ day, value: day }),
    },
  };
}
