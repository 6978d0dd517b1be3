import type { Guide, GuideStep } from '@steadykin/domain/guides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row, Section } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { SPACING } from '../../ui/tokens';
import { useOpenUrl } from '../../ui/use-open-url';
import { CrisisSupportLink } from '../crisis-support/CrisisSupportLink';

function StepList({ title, steps }: { title: string; steps: GuideStep[] }): ReactElement | null {
  if (steps.length === 0) return null;
  return (
    <Section title={title}>
      <Card style={{ gap: SPACING.lg }}>
        {steps.map((step, index) => (
          <Row key={index} gap="md" align="flex-start">
            <Avatar name={index + 1} size={28} />
            <Column gap="none" grows>
              <AppText variant="bodyStrong" direction={getTextDirection(step.title)}>
                {step.title}
              </AppText>
              <AppText direction={getTextDirection(step.title)}>{step.text}</AppText>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function GuideArticle({ guide }: { guide: Guide }): ReactElement {
  const { t } = useTranslation(['guides', 'common']);
  const { navigate } = useNavigator();
  const { formatDate } = useFormatters();
  const openUrl = useOpenUrl();
  const { review, scheduleTemplateId } = guide;
  const direction = getTextDirection(guide.overview);
  return (
    <>
      <AppText variant="display" direction={direction}>
        {guide.title}
      </AppText>
      {guide.isSafetyCritical && <CrisisSupportLink />}
      <AppText variant="bodyLarge" direction={direction}>
        {guide.overview}
      </AppText>
      <StepList title={t('steps')} steps={guide.steps} />
      {scheduleTemplateId && (
        <RowGroup>
          <ListRow
            icon="image-multiple-outline"
            title={t('template')}
            description={t('templateText')}
            onPress={() => navigate('VisualSchedules', { templateId: scheduleTemplateId })}
          />
        </RowGroup>
      )}
      <StepList title={t('alternatives')} steps={guide.alternativeSteps} />
      {guide.atSchool !== '' && (
        <Section title={t('atSchool')}>
          <AppText direction={direction}>{guide.atSchool}</AppText>
        </Section>
      )}
      <Card tone="pending">
        <AppText variant="heading" color="pending">
          {t('whenToGetHelp')}
        </AppText>
        <AppText direction={direction}>{guide.whenToGetHelp}</AppText>
      </Card>
      {guide.followUps.length > 0 && (
        <Section title={t('related')}>
          <RowGroup>
            {guide.followUps.map(({ question, guideSlug }) => (
              <ListRow
                key={question}
                title={question}
                onPress={() => navigate('Guide', { id: guideSlug })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {guide.sources.length > 0 && (
        <Section title={t('sources')}>
          <RowGroup>
            {guide.sources.map(({ title, url }) => (
              <ListRow
                key={url}
                title={title}
                trailing={<Icon name="open-in-new" size={20} color="muted" />}
                onPress={() => openUrl(url)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {review && (
        <AppText variant="caption" color="muted">
          {t('common:reviewedBy', {
            name: review.reviewerName,
            date: formatDate(review.reviewedOn),
          })}
        </AppText>
      )}
      {!review && guide.isModelWritten && (
        <AppText variant="caption" color="muted">
          {t('common:modelWritten')}
        </AppText>
      )}
    </>
  );
}
