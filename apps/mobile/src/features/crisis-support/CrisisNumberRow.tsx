import type { CrisisNumber } from '@steadykin/domain/crisis-support';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';
import { useOpenUrl } from '../../ui/use-open-url';
import { createDialUrl, formatPhoneNumber } from './use-crisis-numbers';

export function CrisisNumberRow({ crisisNumber }: { crisisNumber: CrisisNumber }): ReactElement {
  const { t } = useTranslation(['crisis-support', 'common']);
  const { formatDate } = useFormatters();
  const openUrl = useOpenUrl();
  const { kind, name, contactMethod, textKeyword, hasLimitedHours, review } = crisisNumber;
  const number = formatPhoneNumber(crisisNumber);
  const details = [
    name,
    textKeyword && t('textKeyword', { keyword: textKeyword }),
    hasLimitedHours && t('limitedHours'),
    review &&
      t('common:reviewedBy', { name: review.reviewerName, date: formatDate(review.reviewedOn) }),
  ].filter(Boolean);
  return (
    <Row style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
      <Column gap="none" grows>
        <AppText variant="label" color="muted">
          {t(`kinds.${kind}`)}
        </AppText>
        <AppText variant="bodyStrong" selectable>
          {number}
        </AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="muted">
            {details.join(' · ')}
          </AppText>
        )}
      </Column>
      {contactMethod !== 'call' && (
        <IconButton
          variant="tonal"
          icon="message-text"
          label={t('text', { number })}
          onPress={() => openUrl(createDialUrl('sms', crisisNumber))}
        />
      )}
      {contactMethod !== 'text' && (
        <IconButton
          variant="filled"
          icon="phone"
          label={t('callService', { number, service: t(`kinds.${kind}`) })}
          onPress={() => openUrl(createDialUrl('tel', crisisNumber))}
        />
      )}
    </Row>
  );
}
