import type { Call } from '@watchlamp/contract/calls';
import { commentTextSchema, MAX_COMMENT_CODE_POINTS } from '@watchlamp/contract/comments';
import { countCodePoints } from '@watchlamp/contract/primitives';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useDraftText } from '@/api/comments';
import { useRuntime } from '@/api/context';
import { useHasPermission } from '@/api/session';
import { MAX_TEXT_SCALE } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/FieldError';
import { IconButton } from '../ui/IconButton';
import { layoutStyles } from '../ui/layoutStyles';
import { TextField } from '../ui/TextField';
import { showToast } from '../ui/Toasts';
import { useCommentsStyles } from './styles';

const COUNTER_THRESHOLD = MAX_COMMENT_CODE_POINTS * 0.8;

interface CommentComposerProps {
  call: Call;
  /** Called when the officer starts writing or sends. */
  onCompose: () => void;
  leading: ReactNode;
}

export function CommentComposer({ call, onCompose, leading }: CommentComposerProps): ReactNode {
  const styles = useCommentsStyles();
  const { comments } = useRuntime();
  const canComment = useHasPermission('addComment');
  const hasSaveFailed = useStore(comments.draftsStore, (state) => state.hasSaveFailed);
  const [text, setText] = useDraftText(call.id);
  const length = countCodePoints(text.trim());
  // `maxLength` would count UTF-16 units and silently cut off a pasted or dictated comment.
  const validationMessage = commentTextSchema.safeParse(text).error?.issues[0]?.message;

  function sendComment(): void {
    onCompose();
    comments.submitDraft(call).catch(() => {
      showToast(
        'error',
        'The comment was not sent',
        'It could not be saved on this device, whose storage may be full. Your text is still here.',
      );
    });
  }

  return (
    <View style={layoutStyles.tightStack}>
      {length > 0 && validationMessage !== undefined && <FieldError message={validationMessage} />}
      {length > 0 && hasSaveFailed && (
        <FieldError message="This draft is not saved. The device’s storage may be full." />
      )}
      {length >= COUNTER_THRESHOLD && (
        <AppText
          variant="caption"
          maxScale={MAX_TEXT_SCALE.bar}
        >{`${length} of ${MAX_COMMENT_CODE_POINTS} characters`}</AppText>
      )}
      <View style={styles.composerRow}>
        {leading}
        <View style={layoutStyles.fill}>
          <TextField
            label="Add a comment"
            isLabelHidden
            placeholder={canComment ? 'Add a comment' : 'Comments are read-only for you'}
            readOnly={!canComment}
            multiline
            value={text}
            onChangeText={setText}
            onFocus={onCompose}
            style={styles.composerInput}
          />
        </View>
        {canComment && (
          <IconButton
            icon={SendHorizontal}
            label="Send"
            variant="primary"
            isDisabled={validationMessage !== undefined}
            onPress={sendComment}
          />
        )}
      </View>
    </View>
  );
}
