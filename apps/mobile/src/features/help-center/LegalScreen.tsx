import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/layout';
import { useRouteParams } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useGetLegalDocumentQuery } from './endpoints';

export function LegalScreen(): ReactElement {
  const { t } = useTranslation(['help-center', 'common']);
  const { formatDate } = useFormatters();
  // A deep link can carry any string.
  const document = useRouteParams<'Legal'>().document === 'privacy' ? 'privacy' : 'terms';
  const query = useGetLegalDocumentQuery({ document, language: useLanguage() });
  return (
    <Screen title={t(`common:${document}`)}>
      <QueryView query={query}>
        {({ updatedOn, sections }) => (
          <>
            <AppText variant="caption" color="muted">
              {t('updatedOn', { date: formatDate(updatedOn) })}
            </AppText>
            {sections.map(({ id, title, paragraphs }) => (
              <Section key={id} title={title}>
                {paragraphs.map(paragraph => (
                  <AppText key={paragraph} selectable>
                    {paragraph}
                  </AppText>
                ))}
              </Section>
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
