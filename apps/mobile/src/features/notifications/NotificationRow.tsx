import type { Notification } from '@steadykin/domain/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Tag } from '../../ui/Chip';
import { IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { KIND_ICONS } from './kind-icons';

interface NotificationRowProps {
  notification: Notification;
  onPress(): void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatRelativeTime } = useFormatters();
  const { kind, title, body, read, createdAt } = notification;
  const age = formatRelativeTime(createdAt);
  const label = [!read && t('new'), title, body, age].filter(Boolean).join(', ');
  return (
    <Card label={label} onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile name={KIND_ICONS[kind]} tone={read ? 'neutral' : 'primary'} />
        <Column gap="xs" grows>
          <AppText variant={read ? 'body' : 'bodyStrong'} direction={getTextDirection(title)}>
            {title}
          </AppText>
          {body ? (
            <AppText color="muted" direction={getTextDirection(body)}>
              {body}
            </AppText>
          ) : null}
          <Row isSpaced wraps>
            <AppText variant="caption" color="muted">
              {age}
            </AppText>
            {!read && <Tag label={t('new')} tone="primary" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
