import type { SearchField } from '@watchlamp/contract/search';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform, View, type TextInputProps } from 'react-native';
import { formatCalendarDate, parseTypedDate } from '@/models/calendarDate';
import { isDateField } from '@/models/search';
import { useLayout } from '@/styles/appearance';
import { MAX_TEXT_SCALE } from '@/styles/theme';
import { FormField } from '../ui/FormField';
import { useCurrentYear } from './useCurrentYear';
import type { SearchFormHandle } from './useSearchScreen';

/** Fields wrap, so two share a line where their bases leave room for the gap. */
const FLEX_BASES = { full: '100%', wide: '65%', half: '45%', narrow: '20%' } as const;

type InputDefinition = TextInputProps & { label: string; width: keyof typeof FLEX_BASES };

const NAME_INPUT: TextInputProps = { autoCapitalize: 'words' };
const CODE_INPUT: TextInputProps = { autoCapitalize: 'characters' };
const DATE_INPUT: TextInputProps = {
  placeholder: 'MMDDYYYY',
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad',
};

const INPUTS: Record<SearchField, InputDefinition> = {
  lastName: { ...NAME_INPUT, label: 'Last name', width: 'half' },
  firstName: { ...NAME_INPUT, label: 'First name', width: 'half' },
  dob: { ...DATE_INPUT, label: 'Date of birth', width: 'full' },
  licenseNumber: { ...CODE_INPUT, label: 'Driver’s license', width: 'wide' },
  licenseState: { ...CODE_INPUT, label: 'State', width: 'narrow' },
  plate: { ...CODE_INPUT, label: 'Plate', width: 'wide', placeholder: '? or * if unsure' },
  state: { ...CODE_INPUT, label: 'State', width: 'narrow' },
  vin: { ...CODE_INPUT, label: 'VIN', width: 'full', placeholder: 'Whole, or the last 6' },
  serial: { ...CODE_INPUT, label: 'Serial number', width: 'full' },
  description: {
    autoCapitalize: 'none',
    label: 'Description',
    width: 'full',
    placeholder: 'Words in any order',
  },
  number: { ...CODE_INPUT, label: 'Incident or report number', width: 'full' },
  from: { ...DATE_INPUT, label: 'From date', width: 'half' },
  to: { ...DATE_INPUT, label: 'To date', width: 'half' },
};

interface SearchInputProps {
  form: SearchFormHandle;
  field: SearchField;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function SearchInput({ form, field, autoFocus, onSubmit }: SearchInputProps): ReactNode {
  const { width, ...inputProps } = INPUTS[field];
  const name = `terms.${field}` as const;
  const text = useWatch({ control: form.control, name });
  const currentYear = useCurrentYear();
  const date = isDateField(field) ? parseTypedDate(text, currentYear) : null;
  const hasLargeText = useLayout().textScale > MAX_TEXT_SCALE.bar;

  return (
    <View style={{ flexGrow: 1, flexBasis: FLEX_BASES[hasLargeText ? 'full' : width] }}>
      <FormField
        {...inputProps}
        control={form.control}
        name={name}
        hint={date ? formatCalendarDate(date) : undefined}
        autoFocus={autoFocus}
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        onChange={() => form.clearErrors([name, 'type'])}
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}
