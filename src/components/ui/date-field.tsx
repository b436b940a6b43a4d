import type { DateRange } from '@varda/core/trips/date-range';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useWording } from '@/hooks/use-wording';
import { formatDateRange } from '@/i18n/format-date-range';
import { Button } from './button';
import { PickerField } from './field';
import type { Labelling } from './labelled';
import { MonthGrid } from './month-grid';
import { RangeGrid, type RangeLimits } from './range-grid';
import { Sheet } from './sheet';

interface DateProps extends Labelling {
  /** `YYYY-MM-DD`. */
  value?: string | null;
  onChange(date: string): void;
}

export function DateField({ value, onChange, ...labelling }: DateProps): ReactNode {
  const { t, format } = useWording();
  const [open, setOpen] = useState(false);

  return (
    <>
      <PickerField
        {...labelling}
        icon={CalendarDays}
        value={value ? format.pattern(value, 'PPPP') : null}
        placeholder={t('trips.picker.chooseDay')}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={labelling.label}>
        <MonthGrid
          initialDate={value || undefined}
          getDayState={(date) => ({
            selected: date === value,
            description: date === value ? t('trips.picker.selected') : undefined,
          })}
          onPress={(date) => {
            onChange(date);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

interface RangeProps extends Labelling, RangeLimits {
  value?: DateRange | null;
  onChange(range: DateRange): void;
}

export function DateRangeField({
  value,
  onChange,
  label,
  hint,
  error,
  ...limits
}: RangeProps): ReactNode {
  const { t, format } = useWording();
  const [open, setOpen] = useState(false);
  const [draft, setDraft] = useState(value);

  function confirmRange(): void {
    if (draft) onChange(draft);
    setOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        icon={CalendarDays}
        value={value && formatDateRange(value, format)}
        placeholder={t('trips.picker.chooseDates')}
        onPress={() => {
          Keyboard.dismiss();
          setDraft(value);
          setOpen(true);
        }}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        footer={<Button label={t('common.done')} disabled={!draft} onPress={confirmRange} />}>
        <RangeGrid {...limits} value={draft} onChange={setDraft} />
      </Sheet>
    </>
  );
}
