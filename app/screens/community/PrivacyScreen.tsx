import { privacySettingsSchema } from '@ironweek/core/community/profile';
import Ban from '@lucide/icons/icons/ban';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import Flame from '@lucide/icons/icons/flame';
import Medal from '@lucide/icons/icons/medal';
import Trophy from '@lucide/icons/icons/trophy';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SkeletonList } from '../../components/common/Skeleton';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { ToggleRow } from '../../components/common/ToggleRow';
import { showCommunityFailure } from '../../components/community/community-errors';
import { ProfileHighlights } from '../../components/community/ProfileHighlights';
import { ProfileIdentity } from '../../components/community/ProfileIdentity';
import type { ScreenProps } from '../../navigation/param-lists';
import { usePrivacySettings, useProfileQuery } from '../../services/api/people';
import { useUser } from '../../store/account';
import { createStyles } from '../../theme/create-styles';
import { radii, spacing } from '../../theme/tokens';

const SETTING_ICONS = { showPRs: Trophy, showStreak: Flame, showAchievements: Medal, showWorkouts: Dumbbell };
const SETTING_NAMES = privacySettingsSchema.keyof().options;

/** Shows the server's own answer for the public profile, so it cannot differ from what others receive. */
function ProfilePreview({ isAnythingShared }: { isAnythingShared: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useProfileQuery(useUser().id);
  return (
    <Column role="region" aria-label={t('community.privacy.preview')} gap="md" style={styles.preview}>
      <QueryState query={query} skeleton={<SkeletonList shape="profile" itemCount={1} />}>
        {(profile) => (
          <>
            <ProfileIdentity profile={profile} />
            <ProfileHighlights profile={profile} />
            {!isAnythingShared && <Text color="textSecondary">{t('community.privacy.nothingShared')}</Text>}
          </>
        )}
      </QueryState>
    </Column>
  );
}

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const { query, saveSettings } = usePrivacySettings();
  return (
    <Screen header={<BackHeader title={t('community.privacy.title')} />}>
      <QueryState query={query} skeleton={<SkeletonList shape="group" />}>
        {(settings) => (
          <>
            <ListGroup title={t('community.privacy.group')} footnote={t('community.privacy.healthNote')}>
              {SETTING_NAMES.map((name) => (
                <ToggleRow
                  key={name}
                  icon={SETTING_ICONS[name]}
                  {...t(`community.privacy.settings.${name}`, { returnObjects: true })}
                  value={settings[name]}
                  onChange={(isShown) => saveSettings({ [name]: isShown }).catch(showCommunityFailure)}
                />
              ))}
            </ListGroup>
            <SectionHeader title={t('community.privacy.preview')} />
            <ProfilePreview isAnythingShared={SETTING_NAMES.some((name) => settings[name])} />
            <ListGroup>
              <ListRow
                icon={Ban}
                title={t('community.blocked.title')}
                onPress={() => navigation.navigate('BlockedUsers')}
              />
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    padding: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
