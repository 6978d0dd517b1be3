import type { Resource } from '@steadykin/domain/resources';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, getTextDirection } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon, IconTile, type IconName } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useOpenUrl } from '../../ui/use-open-url';
import { createDirectionsUrl, createPhoneUrl } from './links';
import { RESOURCE_TYPE_ICONS } from './resource-types';
import { useOpenResource } from './use-open-resource';
import { useResourceSummary } from './use-resource-summary';
import type { SavedResources } from './use-saved-resources';

/** The width of the icon tile and the gap after it. */
const TEXT_INDENT = 56;

function LinkPill({
  icon,
  label,
  resourceName,
  url,
}: {
  icon: IconName;
  label: string;
  resourceName: string;
  url: string;
}): ReactElement {
  const { colors } = useTheme();
  const openUrl = useOpenUrl();
  return (
    <Touchable
      label={`${label}, ${resourceName}`}
      onPress={() => openUrl(url)}
      style={styles.pillTarget}
    >
      <Row gap="xs" style={[styles.pill, { borderColor: colors.outline }]}>
        <Icon name={icon} size={18} color="primary" />
        <AppText variant="label" color="primary">
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

export function ResourceCard({
  resource,
  savedResources,
}: {
  resource: Resource;
  savedResources: SavedResources;
}): ReactElement {
  const { t } = useTranslation('resources');
  const openResource = useOpenResource();
  const summary = useResourceSummary()(resource);
  const { name, addressText, phone } = resource;
  const isSaved = Boolean(savedResources.findSaved(resource.id));
  return (
    <Card isFlush>
      <Row gap="none" align="flex-start">
        <Touchable
          label={[name, summary, addressText].filter(Boolean).join(', ')}
          onPress={() => openResource(resource)}
          style={styles.body}
        >
          <Row gap="md" align="flex-start">
            <IconTile name={RESOURCE_TYPE_ICONS[resource.type]} />
            <Column gap="none" align="flex-start" grows>
              <AppText variant="bodyStrong" direction={getTextDirection(name)}>
                {name}
              </AppText>
              <AppText variant="caption" color="muted">
                {summary}
              </AppText>
              {addressText ? (
                <AppText
                  variant="caption"
                  color="muted"
                  numberOfLines={2}
                  direction={getTextDirection(addressText)}
                >
                  {addressText}
                </AppText>
              ) : null}
            </Column>
          </Row>
        </Touchable>
        <Column style={styles.saveButton}>
          <IconButton
            icon={isSaved ? 'bookmark' : 'bookmark-outline'}
            color={isSaved ? 'primary' : 'muted'}
            label={t(isSaved ? 'saved.removeNamed' : 'saved.addNamed', { name })}
            onPress={() => savedResources.toggleSaved(resource)}
          />
        </Column>
      </Row>
      <Row wraps style={styles.actions}>
        {phone ? (
          <LinkPill
            icon="phone-outline"
            label={t('call')}
            resourceName={name}
            url={createPhoneUrl(phone)}
          />
        ) : null}
        <LinkPill
          icon="directions"
          label={t('directions')}
          resourceName={name}
          url={createDirectionsUrl(resource)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingTop: SPACING.lg, paddingStart: SPACING.lg },
  saveButton: { padding: SPACING.xs },
  actions: {
    rowGap: 0,
    paddingStart: SPACING.lg + TEXT_INDENT,
    paddingEnd: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  pillTarget: { maxWidth: '100%' },
  pill: { minHeight: 36, paddingHorizontal: SPACING.md, borderWidth: 1, borderRadius: RADIUS.pill },
});
