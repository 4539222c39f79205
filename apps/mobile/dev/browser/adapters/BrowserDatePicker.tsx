import { toLocalIso } from '@milkmark/core';
import { useState, type ReactNode } from 'react';
import type { DatePickerProps } from '../../../src/services/DatePicker';

const INPUTS = {
  date: { type: 'date', length: 10, missingTime: 'T12:00' },
  datetime: { type: 'datetime-local', length: 16, missingTime: '' },
};

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { mode, label, value, latest, onChange, children } = props;
  const { type, length, missingTime } = INPUTS[mode];
  // A half-typed date is no instant yet, so the input holds it until it is one.
  const [typed, setTyped] = useState<string | null>(null);
  const toText = (instant: number): string => toLocalIso(instant).slice(0, length);

  return (
    <div className="date-field">
      {children}
      <input
        type={type}
        aria-label={label}
        className={typed === null ? undefined : 'typing'}
        value={typed ?? toText(value)}
        max={latest && toText(latest)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyUp={({ currentTarget }) => setTyped(currentTarget.value)}
        onBlur={() => setTyped(null)}
        onChange={({ currentTarget: { value: text } }) => {
          if (typed !== null) setTyped(text);
          if (/^[12]\d{3}-/.test(text)) onChange(Date.parse(text + missingTime));
        }}
      />
    </div>
  );
}
