import { MAX_ID_LENGTH } from '@watchlamp/contract/primitives';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode, type Ref } from 'react';
import { View, type TextInput } from 'react-native';
import type { AttachOrigin } from '@/models/upload';
import { useTheme } from '@/styles/appearance';
import { SIZE } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { useAttachStyles } from './styles';
import type { TargetSelection } from './useTargetSelection';

interface TargetFieldsProps {
  origin: AttachOrigin;
  reportNumber: string | null;
  selection: TargetSelection;
  /** An empty number is an error only once the user has tried to submit. */
  hasTriedSubmit: boolean;
  inputRef?: Ref<TextInput>;
  onChange: (reportNumber: string | null) => void;
}

/** Repeats the result inside the field, because the keyboard can cover the text below it. */
function LookupIcon({ selection }: { selection: TargetSelection }): ReactNode {
  const { tones } = useTheme();
  const styles = useAttachStyles();
  return (
    <View aria-hidden style={styles.fieldIcon}>
      {selection.confirmation !== undefined && (
        <CircleCheck size={SIZE.icon} color={tones.green.foreground} />
      )}
      {selection.error !== undefined && (
        <CircleAlert size={SIZE.icon} color={tones.red.foreground} />
      )}
    </View>
  );
}

export function TargetFields(props: TargetFieldsProps): ReactNode {
  const { origin, reportNumber, selection, hasTriedSubmit, inputRef, onChange } = props;
  const { target, isReportSelected, hint, confirmation } = selection;
  const styles = useAttachStyles();
  const [hasChosenReport, setHasChosenReport] = useState(false);
  const emptyError = hasTriedSubmit && !target ? 'Enter a report number' : undefined;

  function chooseReport(): void {
    setHasChosenReport(true);
    onChange(reportNumber ?? '');
  }

  return (
    <View style={styles.list}>
      {origin.target && (
        <View role="radiogroup" aria-label="Attach to" style={styles.list}>
          <AppText aria-hidden variant="control">
            Attach to
          </AppText>
          <ChoiceRow
            role="radio"
            label={origin.target.label}
            isChecked={!isReportSelected}
            onPress={() => onChange(null)}
          />
          <ChoiceRow
            role="radio"
            label={origin.target.type === 'report' ? 'Another report' : 'A report'}
            isChecked={isReportSelected}
            onPress={chooseReport}
          />
        </View>
      )}
      {isReportSelected && (
        <TextField
          ref={inputRef}
          label="Report number"
          value={reportNumber ?? ''}
          onChangeText={onChange}
          maxLength={MAX_ID_LENGTH}
          autoFocus={hasChosenReport}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
          accessory={<LookupIcon selection={selection} />}
          hint={hint}
          error={selection.error ?? emptyError}
        />
      )}
      {confirmation !== undefined && (
        <Notice tone="green" icon={CircleCheck} message={confirmation} />
      )}
    </View>
  );
}
