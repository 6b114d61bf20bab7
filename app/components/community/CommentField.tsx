import { commentRequestSchema, MAX_COMMENT_LENGTH } from '@ironweek/core/community/posts';
import { useMutation } from '@tanstack/react-query';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard';
import { createComment } from '../../services/api/posts';
import { generateId } from '../../store/entities';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';
import { getCommunityErrorMessage } from './community-errors';

interface CommentFieldProps {
  postId: string;
  autoFocus?: boolean;
  onSent: () => void;
}

const createDraft = () => ({ id: generateId(), text: '' });

export function CommentField({ postId, autoFocus, onSent }: CommentFieldProps) {
  const { t } = useTranslation();
  // The id changes only after a success, so a retry comments once, edited or not.
  const [draft, setDraft] = useState(createDraft);
  const request = commentRequestSchema.safeParse(draft).data;
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: ({ id, text }: typeof draft) => createComment(postId, { id, text: text.trim() }),
    onSuccess: (_result, sentDraft) =>
      setDraft((current) => (current === sentDraft ? createDraft() : { ...current, id: generateId() })),
  });
  useUnsavedChangesGuard(request !== undefined && !isPending);

  function editText(text: string) {
    if (error) reset();
    setDraft((current) => ({ ...current, text }));
  }

  function sendComment() {
    if (request && !isPending) mutate(draft, { onSuccess: onSent });
  }

  return (
    <TextField
      label={t('community.comments.field')}
      placeholder={t('community.comments.field')}
      isLabelHidden
      autoFocus={autoFocus}
      maxLength={MAX_COMMENT_LENGTH}
      enterKeyHint="send"
      value={draft.text}
      error={error ? getCommunityErrorMessage(error) : undefined}
      onChangeText={editText}
      onSubmitEditing={sendComment}
      action={
        <IconButton
          icon={ArrowUp}
          variant="primary"
          size={32}
          iconSize={18}
          label={t('community.comments.send')}
          disabled={!request || isPending}
          onPress={sendComment}
        />
      }
    />
  );
}
