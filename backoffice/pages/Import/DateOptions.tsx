import { NativeSelect } from '@mantine/core';
import { DATE_ORDERS, REPEATED_HOURS, type ImportOptions } from '@watchlamp/contract/import';
import type { ReactNode } from 'react';

const DATE_ORDER_CHOICES = [
  { value: '', label: 'US order; stop if in doubt' },
  { value: 'month-first', label: 'Month first (12/31/2025)' },
  { value: 'day-first', label: 'Day first (31/12/2025)' },
];

const REPEATED_HOUR_CHOICES = [
  { value: '', label: 'Refuse those rows' },
  { value: 'first', label: 'First (daylight time)' },
  { value: 'second', label: 'Second (standard time)' },
];

interface DateOptionsProps {
  options: ImportOptions;
  hasTimes: boolean;
  onChange: (options: ImportOptions) => void;
}

export function DateOptions({ options, hasTimes, onChange }: DateOptionsProps): ReactNode {
  return (
    <>
      <NativeSelect
        label="Date order"
        data={DATE_ORDER_CHOICES}
        value={options.dateOrder ?? ''}
        onChange={({ target }) =>
          onChange({ ...options, dateOrder: DATE_ORDERS.find((order) => order === target.value) })
        }
      />
      {hasTimes && (
        <NativeSelect
          label="Repeated hour"
          description="One hour occurs twice when daylight saving ends."
          data={REPEATED_HOUR_CHOICES}
          value={options.repeatedHour ?? ''}
          onChange={({ target }) =>
            onChange({
              ...options,
              repeatedHour: REPEATED_HOURS.find((hour) => hour === target.value),
            })
          }
        />
      )}
    </>
  );
}
