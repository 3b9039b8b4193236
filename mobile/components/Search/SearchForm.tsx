import type { SearchableType } from '@watchlamp/contract/records';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useIsOffline } from '@/api/snapshotOptions';
import { SEARCH_FIELDS, toFormValues } from '@/models/search';
import { createStylesHook } from '@/styles/appearance';
import { RADIUS, SPACING } from '@/styles/theme';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { layoutStyles } from '../ui/layoutStyles';
import { Notice } from '../ui/Notice';
import { SearchInput } from './SearchInput';
import { TypeSelector } from './TypeSelector';
import type { SearchFormHandle } from './useSearchScreen';

interface SearchFormProps {
  form: SearchFormHandle;
  autoFocus: boolean;
  onSelectType: (type: SearchableType) => void;
  onSubmit: () => void;
}

export function SearchForm({
  form,
  autoFocus,
  onSelectType,
  onSubmit,
}: SearchFormProps): ReactNode {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const type = useWatch({ control: form.control, name: 'type' });
  const formError = useFormState({ control: form.control }).errors.type?.message;

  return (
    <View style={styles.card}>
      <TypeSelector type={type} onSelect={onSelectType} />
      <View style={styles.body}>
        {isOffline && (
          <Notice
            tone="amber"
            icon={WifiOff}
            title="Search is unavailable offline"
            message="Ask dispatch by radio. What you type stays here."
          />
        )}
        <View style={styles.inputs}>
          {SEARCH_FIELDS[type].map((field, index) => (
            <SearchInput
              key={field}
              form={form}
              field={field}
              autoFocus={autoFocus && index === 0}
              onSubmit={onSubmit}
            />
          ))}
        </View>
        {formError ? <FieldError message={formError} /> : null}
        <View style={layoutStyles.row}>
          <Button
            label="Clear"
            accessibilityLabel="Clear fields"
            variant="neutral"
            onPress={() => form.reset(toFormValues({ type }))}
          />
          <Button
            label="Search"
            icon={Search}
            isDisabled={isOffline}
            onPress={onSubmit}
            style={layoutStyles.fill}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  body: { padding: SPACING.xs, paddingTop: SPACING.md, gap: SPACING.md },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));
