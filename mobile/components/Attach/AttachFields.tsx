import { MAX_ATTACHMENT_DESCRIPTION_LENGTH } from '@watchlamp/contract/attachments';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';
import { useRuntime } from '@/api/context';
import { toDraftEntry } from '@/models/attachment';
import type { AttachOrigin } from '@/models/upload';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { layoutStyles } from '../ui/layoutStyles';
import { TextField } from '../ui/TextField';
import { AttachmentList } from './AttachmentList';
import { FileSources } from './FileSources';
import { TargetFields } from './TargetFields';
import type { AttachForm } from './useAttachForm';

interface AttachFieldsProps {
  origin: AttachOrigin;
  form: AttachForm;
  reportNumberRef: Ref<TextInput>;
}

export function AttachFields({ origin, form, reportNumberRef }: AttachFieldsProps): ReactNode {
  const { draftEditor } = useRuntime().uploads;
  const { files, description, reportNumber } = form.draft;
  return (
    <>
      <FileSources pick={form.pick} />
      {files.length === 0 && (
        <AppText variant="caption" style={layoutStyles.centeredText}>
          JPEG, PNG, HEIC or PDF, up to 25 MB each
        </AppText>
      )}
      <AttachmentList
        label="Chosen files"
        entries={files.map(toDraftEntry)}
        renderAccessory={({ id, fileName }) => (
          <IconButton
            icon={X}
            label={`Remove ${fileName}`}
            onPress={() => draftEditor.deleteFile(origin, id)}
          />
        )}
      />
      <TargetFields
        origin={origin}
        reportNumber={reportNumber}
        selection={form.selection}
        hasTriedSubmit={form.hasTriedSubmit}
        inputRef={reportNumberRef}
        onChange={(number) => draftEditor.setFields(origin, { reportNumber: number })}
      />
      <TextField
        label="Description"
        placeholder="What it shows (optional)"
        value={description}
        onChangeText={(text) => draftEditor.setFields(origin, { description: text })}
        maxLength={MAX_ATTACHMENT_DESCRIPTION_LENGTH}
        multiline
        textAlignVertical="top"
      />
    </>
  );
}
