import { MAX_POST_LENGTH } from '@ironweek/core/community/posts';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import ImagePlus from '@lucide/icons/icons/image-plus';
import Trash from '@lucide/icons/icons/trash';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackHeader } from '../../components/common/BackHeader';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Pill } from '../../components/common/Pill';
import { Screen } from '../../components/common/Screen';
import { Column, Row } from '../../components/common/Stack';
import { TextField } from '../../components/common/TextField';
import { showToast, showUndoToast } from '../../components/common/toast';
import { AttachedWorkout } from '../../components/community/AttachedWorkout';
import { getCommunityErrorMessage } from '../../components/community/community-errors';
import { PersonAvatar } from '../../components/community/PersonAvatar';
import { PhotoSourceSheet } from '../../components/community/PhotoSourceSheet';
import { PostPhoto } from '../../components/community/PostPhoto';
import { RemovableAttachment } from '../../components/community/RemovableAttachment';
import { WorkoutChoiceSheet } from '../../components/community/WorkoutChoiceSheet';
import { SuspensionBanner } from '../../components/moderation/SuspensionBanner';
import type { ScreenProps } from '../../navigation/param-lists';
import { usePrivacySettings } from '../../services/api/people';
import { useUser } from '../../store/account';
import { clearPostDraft, editPostDraft, publishPostDraft, usePostDraft } from '../../store/post-draft';
import { useSessionSummary } from '../../store/sessions';

const mutationKey = ['publish-post'];
const PHOTO_OPTIONS = { maxEdgePx: 1600 };

/** Clears a draft that has only a `sessionId`, so that the next post does not inherit it. */
function dropUnwrittenDraft(): void {
  const { text, photo, postId } = usePostDraft.getState();
  if (!text && !photo && !postId) clearPostDraft();
}

/** The draft is stored on every change, so closing the screen asks no question. */
export function PostComposerScreen({ navigation, route }: ScreenProps<'PostComposer'>) {
  const { t } = useTranslation();
  const user = useUser();
  const draft = usePostDraft();
  const session = useSessionSummary(draft.sessionId ?? '');
  const areWorkoutsPrivate = usePrivacySettings().query.data?.showWorkouts === false;
  const [openSheet, setOpenSheet] = useState<'photo' | 'workout' | null>(null);
  const { mutate, error } = useMutation({ mutationKey, mutationFn: publishPostDraft });
  // Also true when the screen was closed and reopened during an upload.
  const isPending = useIsMutating({ mutationKey }) > 0;

  const initialSessionId = route.params?.sessionId;
  useLayoutEffect(() => {
    if (initialSessionId && initialSessionId !== usePostDraft.getState().sessionId)
      editPostDraft({ sessionId: initialSessionId });
    return dropUnwrittenDraft;
  }, [initialSessionId]);

  const { length } = draft.text.trim();
  const isTooLong = length > MAX_POST_LENGTH;
  const isWritten = length > 0 || draft.photo !== null;
  const hasVisibleContent = isWritten || (session !== undefined && !areWorkoutsPrivate);
  const closeSheet = () => setOpenSheet(null);

  function publishPost() {
    mutate(undefined, {
      onSuccess() {
        navigation.goBack();
        showToast({ tone: 'success', message: t('community.composer.published') });
      },
    });
  }

  function discardDraft() {
    clearPostDraft();
    navigation.goBack();
    showUndoToast(t('community.composer.discarded'), () => usePostDraft.setState(draft));
  }

  const discardButton = isWritten && (
    <IconButton icon={Trash} label={t('community.composer.discard')} disabled={isPending} onPress={discardDraft} />
  );
  const footer = (
    <>
      {error && (
        <Banner tone="error" title={t('community.composer.failed')} message={getCommunityErrorMessage(error)} />
      )}
      <Button
        label={t(error ? 'common.retry' : 'community.composer.publish')}
        disabled={!hasVisibleContent || isTooLong || user.status === 'suspended'}
        isLoading={isPending}
        onPress={publishPost}
      />
    </>
  );

  return (
    <Screen
      header={<BackHeader variant="close" title={t('community.composer.title')} actions={discardButton} />}
      footer={footer}
    >
      <SuspensionBanner />
      <Column gap="md" style={isPending && styles.locked}>
        <ListRow
          leading={<PersonAvatar person={user} />}
          title={user.displayName}
          subtitle={t('community.composer.audience')}
          style={styles.author}
        />
        <TextField
          label={t('community.composer.field')}
          placeholder={t('community.composer.placeholder')}
          isLabelHidden
          multiline
          autoFocus={!initialSessionId}
          readOnly={isPending}
          value={draft.text}
          hint={t('community.composer.length', { length, maximum: MAX_POST_LENGTH })}
          error={isTooLong ? t('community.composer.tooLong', { length, maximum: MAX_POST_LENGTH }) : undefined}
          onChangeText={(text) => editPostDraft({ text })}
        />
        {(!draft.photo || !session) && (
          <Row wrap gap="sm">
            {!draft.photo && (
              <Pill icon={ImagePlus} label={t('community.composer.addPhoto')} onPress={() => setOpenSheet('photo')} />
            )}
            {!session && (
              <Pill
                icon={Dumbbell}
                label={t('community.composer.addWorkout')}
                onPress={() => setOpenSheet('workout')}
              />
            )}
          </Row>
        )}
        {draft.photo && (
          <RemovableAttachment
            removeLabel={t('community.composer.removePhoto')}
            onRemove={() => editPostDraft({ photo: null })}
          >
            <PostPhoto source={{ uri: draft.photo.uri }} label={t('community.composer.photo')} isCropped />
          </RemovableAttachment>
        )}
        {session && <AttachedWorkout session={session} onRemove={() => editPostDraft({ sessionId: null })} />}
      </Column>
      <PhotoSourceSheet
        isOpen={openSheet === 'photo'}
        onClose={closeSheet}
        title={t('community.composer.addPhoto')}
        photoOptions={PHOTO_OPTIONS}
        onPicked={(photo) => editPostDraft({ photo })}
      />
      {openSheet === 'workout' && (
        <WorkoutChoiceSheet onClose={closeSheet} onSelect={(sessionId) => editPostDraft({ sessionId })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
  author: { paddingHorizontal: 0, paddingVertical: 0 },
});
