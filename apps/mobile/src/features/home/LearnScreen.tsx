import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../sync/store-types';
import { Section } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { DestinationRows, type Destination } from './destinations';

const SECTIONS = {
  everyday: ['Guides', 'Videos', 'Questionnaire', 'News'],
  rbt: ['RbtStudy', 'Flashcards', 'RbtPath'],
} satisfies Record<string, Destination[]>;

export function LearnScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const isApplicant = useAppSelector(state => state.session.user?.role === 'rbt_applicant');
  const sectionNames = isApplicant
    ? (['rbt', 'everyday'] as const)
    : (['everyday', 'rbt'] as const);
  return (
    <Screen title={t('common:tabs.Learn')}>
      {sectionNames.map(name => (
        <Section key={name} title={t(`learn.${name}`)}>
          <DestinationRows destinations={SECTIONS[name]} />
        </Section>
      ))}
    </Screen>
  );
}
