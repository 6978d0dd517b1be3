import type { Resource } from '@steadykin/domain/resources';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Column, Row, Section } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useRouteParams } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useOpenUrl } from '../../ui/use-open-url';
import { ContactRows, isolateText } from './ContactRows';
import { useGetResourceQuery } from './endpoints';
import { createDirectionsUrl } from './links';
import { RESOURCE_TYPE_ICONS } from './resource-types';
import { useResourceSummary } from './use-resource-summary';
import { useSavedResources } from './use-saved-resources';

const CALL_QUESTION_KEYS = ['age', 'wait', 'cost'] as const;

function ResourceDetails({ resource }: { resource: Resource }): ReactElement {
  const { t } = useTranslation('resources');
  const openUrl = useOpenUrl();
  const getSummary = useResourceSummary();
  const { name, type, description } = resource;
  return (
    <>
      <Card>
        <Row gap="md" align="flex-start">
          <IconTile name={RESOURCE_TYPE_ICONS[type]} />
          <Column gap="none" align="flex-start" grows>
            <AppText variant="title" direction={getTextDirection(name)} selectable>
              {name}
            </AppText>
            <AppText color="muted">{getSummary(resource)}</AppText>
          </Column>
        </Row>
        {description ? (
          <AppText direction={getTextDirection(description)}>{description}</AppText>
        ) : null}
      </Card>
      <ContactRows phone={resource.phone} website={resource.website}>
        <ListRow
          title={t('directions')}
          description={resource.addressText && isolateText(resource.addressText)}
          icon="directions"
          onPress={() => openUrl(createDirectionsUrl(resource))}
        />
      </ContactRows>
      {resource.isApproximate && (
        <Notice tone="pending" icon="map-marker-question-outline" text={t('detail.approximate')} />
      )}
      {type !== 'certification' && (
        <Section title={t('detail.questionsTitle')}>
          <Card>
            {CALL_QUESTION_KEYS.map(key => (
              <AppText key={key}>{t(`detail.questions.${key}`)}</AppText>
            ))}
          </Card>
        </Section>
      )}
      <AppText variant="caption" color="muted">
        {t('detail.notEndorsed')}
      </AppText>
    </>
  );
}

export function ResourceScreen(): ReactElement {
  const { t } = useTranslation(['resources', 'common']);
  const { id } = useRouteParams<'Resource'>();
  const query = useGetResourceQuery(id);
  const { findSaved, toggleSaved } = useSavedResources();
  const savedResource = findSaved(id);
  const resource = query.currentData ?? savedResource;
  return (
    <Screen
      title={t('detail.title')}
      footer={
        resource && (
          <Button
            label={t(savedResource ? 'saved.remove' : 'common:save')}
            icon={savedResource ? 'bookmark' : 'bookmark-outline'}
            variant={savedResource ? 'tonal' : 'filled'}
            onPress={() => toggleSaved(resource)}
          />
        )
      }
    >
      <QueryView query={{ ...query, currentData: resource }}>
        {data => <ResourceDetails resource={data} />}
      </QueryView>
    </Screen>
  );
}
