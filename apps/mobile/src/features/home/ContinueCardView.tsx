import type { ContinueCard } from '@steadykin/domain/home';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon, IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { ProgressBar } from '../../ui/ProgressBar';

export function ContinueCardView({ card }: { card: ContinueCard }): ReactElement {
  const { t } = useTranslation('home');
  const { navigate } = useNavigator();
  const { caption, title, fraction, onPress } =
    card.kind === 'video'
      ? {
          caption: t('continueVideo', {
            minutes: Math.max(
              1,
              Math.round((card.video.durationSec - card.video.positionSec) / 60)
            ),
          }),
          title: card.video.title,
          fraction: card.video.positionSec / card.video.durationSec,
          onPress: () => navigate('Video', { id: card.video.id }),
        }
      : {
          caption: t('continuePath', { stepNumber: card.step.order, totalCount: card.totalCount }),
          title: card.step.title,
          fraction: card.doneCount / card.totalCount,
          onPress: () => navigate('RbtPath'),
        };
  return (
    <Card label={`${caption}, ${title}`} onPress={onPress}>
      <Row gap="md">
        <IconTile name={card.kind === 'video' ? 'play' : 'map-marker-path'} />
        <Column gap="xs" grows>
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
          <AppText variant="bodyStrong" direction={getTextDirection(title)}>
            {title}
          </AppText>
          <ProgressBar fraction={fraction} label={caption} />
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Card>
  );
}
