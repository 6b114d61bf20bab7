import { collapseBlankLines, type PostComment } from '@ironweek/core/community/posts';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatRelativeTime } from '../../locales/date-formats';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { openContentMenu } from '../moderation/content-menu';
import { PersonLink } from './PersonLink';

export function CommentRow({ comment, isOnOwnPost }: { comment: PostComment; isOnOwnPost: boolean }) {
  const { t } = useTranslation();
  const { id, author, text, createdAt } = comment;
  return (
    <Column style={styles.comment}>
      <Row>
        <PersonLink person={author} caption={formatRelativeTime(createdAt)} />
        <IconButton
          icon={Ellipsis}
          label={t('community.comments.options', { name: author.displayName })}
          onPress={() => openContentMenu({ targetType: 'comment', targetId: id, author, isOnOwnPost })}
        />
      </Row>
      <Text selectable style={styles.text}>
        {collapseBlankLines(text)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  comment: { paddingBottom: spacing.md },
  text: { marginLeft: 40 + spacing.md, marginRight: spacing.md },
});
