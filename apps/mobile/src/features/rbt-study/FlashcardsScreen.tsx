import { DECK_FILTERS, EXAM_DOMAINS } from '@steadykin/domain/rbt-study';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Chip, ChipBar } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { OptionSheet } from '../../ui/OptionSheet';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { StaleNotice } from '../../ui/StaleNotice';
import { FlashcardView } from './FlashcardView';
import { ButtonPair } from './parts';
import { useFlashcardRound, type DeckChoice } from './use-flashcard-round';
import { useFlashcards } from './use-flashcards';

export function FlashcardsScreen(): ReactElement {
  const { t } = useTranslation(['rbt-study', 'common']);
  const query = useFlashcards();
  const [choice, setChoice] = useState<DeckChoice>({ filter: 'due', domain: undefined });
  const [openMenu, setOpenMenu] = useState<keyof DeckChoice>();
  const round = useFlashcardRound(query.currentData, choice);
  const [card] = round.queue;

  function changeDeck(changes: Partial<DeckChoice>): void {
    setChoice({ ...choice, ...changes });
    round.restartRound();
  }

  const actions = round.isFlipped ? (
    <ButtonPair
      secondary={{ label: t('cards.markUnknown'), onPress: () => round.gradeCard(false) }}
      primary={{ label: t('cards.markKnown'), onPress: () => round.gradeCard(true) }}
    />
  ) : (
    <Button label={t('cards.showAnswer')} onPress={round.flipCard} />
  );

  return (
    <Screen title={t('cards.title')} footer={card && actions}>
      <StaleNotice query={query} />
      <QueryView query={query}>
        {({ cards, states }) => {
          const knownCount = cards.filter(({ id }) => states[id]?.known).length;
          const knownText = t('cards.knownCount', { knownCount, totalCount: cards.length });
          const hasNextRound =
            round.gradeCount > 0 &&
            choice.filter === 'due' &&
            cards.some(({ id, domain }) => !states[id] && (choice.domain ?? domain) === domain);
          return (
            <>
              <ChipBar>
                <Chip
                  hasMenu
                  isSelected
                  label={t(`cards.filters.${choice.filter}`)}
                  onPress={() => setOpenMenu('filter')}
                />
                <Chip
                  hasMenu
                  isSelected={Boolean(choice.domain)}
                  label={choice.domain ? t(`domains.${choice.domain}`) : t('allDomains')}
                  onPress={() => setOpenMenu('domain')}
                />
              </ChipBar>
              <ProgressBar fraction={knownCount / Math.max(1, cards.length)} label={knownText} />
              <Row>
                <Row grows wraps isSpaced>
                  <AppText variant="label">
                    {t('cards.remaining', { remainingCount: round.queue.length })}
                  </AppText>
                  <AppText variant="caption" color="muted">
                    {knownText}
                  </AppText>
                </Row>
                <IconButton
                  icon="undo"
                  label={t('common:undo')}
                  isDisabled={round.gradeCount === 0}
                  onPress={round.undoGrade}
                />
              </Row>
              {card ? (
                <FlashcardView
                  key={`${card.id}/${round.gradeCount}`}
                  card={card}
                  state={states[card.id]}
                  isFlipped={round.isFlipped}
                  onFlip={round.flipCard}
                  onGrade={round.gradeCard}
                />
              ) : (
                <EmptyState
                  icon="cards-outline"
                  title={t(round.gradeCount > 0 ? 'cards.doneTitle' : 'cards.emptyTitle')}
                  text={t('cards.doneText')}
                  action={
                    hasNextRound
                      ? { label: t('cards.learnMore'), onPress: round.restartRound }
                      : {
                          label: t('cards.browseAll'),
                          onPress: () => changeDeck({ filter: 'all' }),
                        }
                  }
                />
              )}
            </>
          );
        }}
      </QueryView>
      {openMenu === 'filter' && (
        <OptionSheet
          title={t('cards.chooseDeck')}
          options={DECK_FILTERS.map(value => ({ value, label: t(`cards.filters.${value}`) }))}
          value={choice.filter}
          onChange={filter => changeDeck({ filter })}
          onClose={() => setOpenMenu(undefined)}
        />
      )}
      {openMenu === 'domain' && (
        <OptionSheet
          title={t('practice.byDomain')}
          options={[undefined, ...EXAM_DOMAINS].map(value => ({
            value,
            label: value ? t(`domains.${value}`) : t('allDomains'),
          }))}
          value={choice.domain}
          onChange={domain => changeDeck({ domain })}
          onClose={() => setOpenMenu(undefined)}
        />
      )}
    </Screen>
  );
}
