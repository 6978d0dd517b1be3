import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectUser } from '../../sync/session';
import { useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { AreaField } from '../account/AreaField';
import type { SearchArea } from './search-area-slice';
import type { SearchAreaControls } from './use-search-area';

export function AreaForm({ onSelect }: { onSelect(area: SearchArea): void }): ReactElement {
  const { t } = useTranslation('resources');
  const country = useAppSelector(selectUser)?.country ?? null;
  return (
    <Column>
      <AreaField value={null} country={country} onChange={area => area && onSelect(area)} />
      <AppText variant="caption" color="muted">
        {t('area.credit')}
      </AppText>
    </Column>
  );
}

export function AreaBar({
  area,
  controls,
}: {
  area: SearchArea;
  controls: SearchAreaControls;
}): ReactElement {
  const { t } = useTranslation(['resources', 'account']);
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Row gap="none" style={styles.bar}>
      <Touchable
        label={`${t('area.change')}, ${area.name}`}
        onPress={() => setIsEditing(true)}
        style={styles.area}
      >
        <Row>
          <Icon name="map-marker-outline" />
          <AppText numberOfLines={1}>{area.name}</AppText>
        </Row>
      </Touchable>
      <IconButton
        icon="crosshairs-gps"
        color="primary"
        label={t('account:area.useLocation')}
        isDisabled={controls.isLocating}
        onPress={controls.locateDevice}
      />
      {isEditing && (
        <Sheet title={t('area.change')} onClose={() => setIsEditing(false)}>
          <AreaForm
            onSelect={selectedArea => {
              setIsEditing(false);
              controls.enterArea(selectedArea);
            }}
          />
        </Sheet>
      )}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  bar: { borderRadius: RADIUS.pill, backgroundColor: colors.surfaceVariant },
  area: { flex: 1, paddingStart: SPACING.lg },
}));
