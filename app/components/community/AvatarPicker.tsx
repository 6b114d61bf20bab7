import { useMutation } from '@tanstack/react-query';
import Camera from '@lucide/icons/icons/camera';
import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { LocalFile } from '../../platform/multipart';
import { invalidateCommunity } from '../../services/api/community-cache';
import { uploadPhoto } from '../../services/api/media';
import { updateProfile, useUser } from '../../store/account';
import { syncNow } from '../../store/sync-status';
import { createStyles } from '../../theme/create-styles';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { showUndoToast } from '../common/toast';
import { showCommunityFailure } from './community-errors';
import { PersonAvatar } from './PersonAvatar';
import { PhotoSourceSheet } from './PhotoSourceSheet';

const PHOTO_OPTIONS = { maxEdgePx: 512, isSquare: true };

async function saveAvatarUrl(avatarUrl: string | null): Promise<void> {
  await updateProfile({ avatarUrl });
  await syncNow();
  void invalidateCommunity();
}

/** The user's avatar, as a button that replaces or removes the photo and saves the change. */
export function AvatarPicker({ size = 88 }: { size?: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const user = useUser();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate: savePhoto, isPending } = useMutation({
    mutationFn: async (file: LocalFile | null) => saveAvatarUrl(file && (await uploadPhoto(file))),
    onError: showCommunityFailure,
  });

  function removePhoto() {
    savePhoto(null, {
      onSuccess: () => showUndoToast(t('community.avatar.removed'), () => saveAvatarUrl(user.avatarUrl)),
    });
  }

  return (
    <>
      <PressableScale
        aria-label={t('community.avatar.change')}
        aria-busy={isPending}
        disabled={isPending}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <PersonAvatar person={user} size={size} />
        <View style={styles.badge}>
          {isPending ? (
            <ActivityIndicator aria-hidden size="small" color={colors.textPrimary} />
          ) : (
            <Icon icon={Camera} color="textPrimary" size={sizes.iconSmall} />
          )}
        </View>
      </PressableScale>
      <PhotoSourceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('community.avatar.title')}
        photoOptions={PHOTO_OPTIONS}
        onPicked={savePhoto}
        extraAction={
          user.avatarUrl
            ? { label: t('community.avatar.remove'), icon: Trash, isDestructive: true, onPress: removePhoto }
            : null
        }
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignSelf: 'center', borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.track,
  },
}));
