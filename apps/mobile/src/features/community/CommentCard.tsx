import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';
import { AuthorLine, BodyText, TranslateAction } from './contribution-parts';
import type { DisplayedComment } from './outbox-overlay';
import { SendStatus } from './SendStatus';
import { useTranslatedBody } from './use-translated-body';

export function CommentCard({
  comment,
  onOpenMenu,
}: {
  comment: DisplayedComment;
  onOpenMenu(comment: DisplayedComment): void;
}): ReactElement {
  const { t } = useTranslation('community');
  const body = useTranslatedBody('comment', comment);
  return (
    <Card style={[styles.card, body.isTranslatable && styles.cardWithAction]}>
      <Row style={styles.header}>
        <Column grows>
          <AuthorLine contribution={comment} />
        </Column>
        <IconButton
          icon="dots-horizontal"
          label={t('menu.titles.comment')}
          onPress={() => onOpenMenu(comment)}
        />
      </Row>
      <Column gap="xs">
        <BodyText body={body} />
        <SendStatus contribution={comment} />
        <Row>
          <TranslateAction body={body} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  cardWithAction: { paddingBottom: 0 },
  header: { marginEnd: -SPACING.md },
});
