import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Column } from '../../ui/layout';
import type { Exchange } from './call-snapshot';

export function CallerLine({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('voice-call');
  return (
    <Column gap="none">
      <AppText variant="caption" color="muted">
        {t('you')}
      </AppText>
      <AppText direction={getTextDirection(text)}>{text}</AppText>
    </Column>
  );
}

export function ExchangeLines({
  exchange: { input, sentences },
  isCompact,
}: {
  exchange: Exchange;
  /** Shows only the assistant's sentences, which leaves room for the reply buttons. */
  isCompact: boolean;
}): ReactElement {
  const { t } = useTranslation('voice-call');
  if (isCompact && sentences.length > 0) return <AppText>{sentences.join(' ')}</AppText>;
  return (
    <Column gap="sm">
      {input && (
        <CallerLine text={input.source === 'tap' ? t(`choices.${input.choice}`) : input.text} />
      )}
      {sentences.length > 0 && (
        <Column gap="none">
          <AppText variant="caption" color="primary">
            {t('title')}
          </AppText>
          <AppText variant="bodyLarge">{sentences.join(' ')}</AppText>
        </Column>
      )}
    </Column>
  );
}
