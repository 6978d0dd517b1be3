import type { Contribution } from '@steadykin/domain/community';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Icon, type IconName } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import type { ColorName } from '../../ui/palette';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { TranslatedBody } from './use-translated-body';

export function AuthorLine({
  contribution: { authorName, authorRole, createdAt },
  trailing,
}: {
  contribution: Contribution;
  trailing?: ReactNode;
}): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { formatRelativeTime } = useFormatters();
  const name = authorName ?? t('formerMember');
  const details = [authorRole && t(`common:roles.${authorRole}`), formatRelativeTime(createdAt)];
  return (
    <Row wraps isSpaced>
      <Row gap="md" style={styles.author}>
        <Avatar name={name} />
        <Column gap="none" align="flex-start" style={styles.author}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="muted">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </Column>
      </Row>
      {trailing}
    </Row>
  );
}

/** Plain text in its own direction, whatever the interface's. Without `lineCount` it can be selected. */
export function BodyText({
  body,
  lineCount,
}: {
  body: TranslatedBody;
  lineCount?: number;
}): ReactElement {
  const { t } = useTranslation('community');
  const direction = getTextDirection(body.text);
  return (
    <Column gap="xs">
      <AppText
        direction={direction}
        accessibilityLanguage={body.language}
        numberOfLines={lineCount}
        selectable={lineCount === undefined}
        style={{ direction }}
      >
        {body.text}
      </AppText>
      {body.isTranslated && (
        <AppText variant="caption" color="muted">
          {t('translation.notice')}
        </AppText>
      )}
    </Column>
  );
}

interface CardActionProps {
  icon: IconName;
  text: string;
  label?: string;
  color?: ColorName;
  isSelected?: boolean;
  isBusy?: boolean;
  onPress(): void;
}

export function CardAction({
  icon,
  text,
  label = text,
  color = 'muted',
  isSelected,
  isBusy,
  onPress,
}: CardActionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Row gap="xs">
        {isBusy ? (
          <ActivityIndicator color={colors[color]} />
        ) : (
          <Icon name={icon} size={20} color={color} />
        )}
        <AppText variant="label" color={color}>
          {text}
        </AppText>
      </Row>
    </Touchable>
  );
}

export function TranslateAction({ body }: { body: TranslatedBody }): ReactElement | null {
  const { t } = useTranslation('community');
  if (!body.isTranslatable) return null;
  return (
    <CardAction
      icon="translate"
      color="primary"
      text={t(body.isTranslated ? 'translation.showOriginal' : 'translation.translate')}
      isBusy={body.isLoading}
      onPress={() => void body.toggleTranslation()}
    />
  );
}

const styles = StyleSheet.create({
  author: { flexShrink: 1 },
  action: { maxWidth: '100%', paddingEnd: SPACING.sm },
});
