import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { SPACING } from '../../ui/tokens';

const DESTINATION_ICONS = {
  Guides: 'book-open-page-variant-outline',
  Videos: 'play-circle-outline',
  News: 'newspaper-variant-outline',
  RbtStudy: 'school-outline',
  RbtPath: 'map-marker-path',
  Flashcards: 'cards-outline',
  Practice: 'format-list-checks',
  MockExam: 'timer-outline',
  Questionnaire: 'clipboard-check-outline',
  Tools: 'toolbox-outline',
  Programmes: 'bank-outline',
  Store: 'shopping-outline',
  Journal: 'notebook-edit-outline',
  VisualSchedules: 'image-multiple-outline',
  SafetySheet: 'card-account-details-outline',
  ChildProfiles: 'account-heart-outline',
  VoiceCall: 'phone-outline',
  Admin: 'shield-account-outline',
} as const satisfies Record<string, IconName>;

export type Destination = keyof typeof DESTINATION_ICONS;

function useOpenDestination(): (destination: Destination) => void {
  // Every destination is a route that needs no parameters.
  return useNavigator().navigate as (destination: Destination) => void;
}

export function DestinationRows({ destinations }: { destinations: Destination[] }): ReactElement {
  const { t } = useTranslation('home');
  const openDestination = useOpenDestination();
  return (
    <RowGroup>
      {destinations.map(name => (
        <ListRow
          key={name}
          icon={DESTINATION_ICONS[name]}
          title={t(`destinations.${name}.title`)}
          description={t(`destinations.${name}.text`)}
          onPress={() => openDestination(name)}
        />
      ))}
    </RowGroup>
  );
}

export function DestinationTile({ destination }: { destination: Destination }): ReactElement {
  const { t } = useTranslation('home');
  const openDestination = useOpenDestination();
  const title = t(`destinations.${destination}.title`);
  return (
    <Card
      label={title}
      onPress={() => openDestination(destination)}
      style={{
        flex: 1,
        alignItems: 'center',
        gap: SPACING.xs,
        padding: SPACING.xs,
        paddingVertical: SPACING.md,
      }}
    >
      <Icon name={DESTINATION_ICONS[destination]} color="primary" />
      <AppText variant="label" isCentered>
        {title}
      </AppText>
    </Card>
  );
}
