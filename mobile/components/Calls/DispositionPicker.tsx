import { MAX_ID_LENGTH } from '@watchlamp/contract/primitives';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAgency } from '@/api/agency';
import { AppText } from '../ui/AppText';
import { ChoiceRow } from '../ui/ChoiceRow';
import { TextField } from '../ui/TextField';
import { useCallsStyles } from './styles';

/** A longer list gets a search field. */
const MAX_UNFILTERED_COUNT = 10;

export function DispositionPicker({
  code,
  onChange,
}: {
  code: string;
  onChange: (code: string) => void;
}): ReactNode {
  const styles = useCallsStyles();
  const { dispositions } = useAgency();
  const [searchText, setSearchText] = useState('');
  const matches = dispositions.filter(
    (disposition) =>
      disposition.code === code ||
      `${disposition.code} ${disposition.label}`
        .toLowerCase()
        .includes(searchText.trim().toLowerCase()),
  );

  if (dispositions.length === 0) {
    return (
      <TextField
        label="Disposition code"
        value={code}
        onChangeText={onChange}
        maxLength={MAX_ID_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    );
  }
  return (
    <View style={styles.choices}>
      <AppText variant="label">Disposition</AppText>
      {dispositions.length > MAX_UNFILTERED_COUNT && (
        <TextField
          label="Find a disposition"
          isLabelHidden
          placeholder="Find by code or name"
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
        />
      )}
      {matches.length === 0 && (
        <AppText variant="secondary">No disposition matches. Try fewer letters.</AppText>
      )}
      <View role="radiogroup" aria-label="Disposition" style={styles.choices}>
        {matches.map((disposition) => (
          <ChoiceRow
            key={disposition.code}
            role="radio"
            label={disposition.label}
            detail={disposition.code}
            isChecked={disposition.code === code}
            onPress={() => onChange(disposition.code)}
          />
        ))}
      </View>
    </View>
  );
}
