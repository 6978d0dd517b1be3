import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { normalizeSearchText } from '../../i18n/typed-text';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { DebouncedSearchField } from '../../ui/DebouncedSearchField';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/layout';
import { RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const FAQ_GROUPS = [
  { topic: 'using', entryIds: ['answers', 'emergency', 'diagnosis', 'offline', 'rbt', 'report'] },
  { topic: 'payments', entryIds: ['limit', 'cancel', 'restore', 'order', 'pending'] },
  { topic: 'account', entryIds: ['visibility', 'calls', 'lostPhone', 'language', 'deletion'] },
] as const;

interface FaqEntry {
  question: string;
  answer: string;
}

/** Matches substrings, because Chinese has no spaces between words. */
function matchesQuery({ question, answer }: FaqEntry, query: string): boolean {
  const text = normalizeSearchText(`${question} ${answer}`);
  return normalizeSearchText(query)
    .split(/[\s?？؟¿,.]+/)
    .every(term => text.includes(term));
}

function FaqRow({ question, answer }: FaqEntry): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        label={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      >
        <AppText variant="bodyStrong" style={styles.questionText}>
          {question}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Touchable>
      {isExpanded && <AppText style={styles.answer}>{answer}</AppText>}
    </View>
  );
}

export function HelpCenterScreen(): ReactElement {
  const { t } = useTranslation('help-center');
  const { navigate } = useNavigator();
  const [query, setQuery] = useState('');
  const groups = FAQ_GROUPS.map(({ topic, entryIds }) => ({
    topic,
    entries: entryIds
      .map(id => ({ question: t(`faq.${id}.question`), answer: t(`faq.${id}.answer`) }))
      .filter(entry => matchesQuery(entry, query)),
  })).filter(group => group.entries.length > 0);

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          variant="tonal"
          icon="email-outline"
          label={t('contact.title')}
          onPress={() => navigate('Contact')}
        />
      }
    >
      <DebouncedSearchField label={t('search')} onSearch={setQuery} />
      {groups.length === 0 && (
        <EmptyState icon="magnify" title={t('noMatches.title')} text={t('noMatches.text')} />
      )}
      {groups.map(({ topic, entries }) => (
        <Section key={topic} title={t(`topics.${topic}`)}>
          <RowGroup>
            {entries.map(entry => (
              <FaqRow key={entry.question} {...entry} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  questionText: { flex: 1 },
  answer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
