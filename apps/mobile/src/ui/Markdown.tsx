import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Text } from 'react-native';
import { AppText, getTextDirection, type TextDirection } from './AppText';
import { Column, Row } from './layout';
import { useTheme } from './theme';
import { FONT_FAMILY } from './tokens';

/** Links, images and HTML are drawn as their text, so Markdown can open and run nothing. */
function renderInline(tokens: Token[]): ReactNode {
  return (tokens as MarkedToken[]).map((token, index) => {
    if (token.type === 'br') return '\n';
    if (token.type === 'strong')
      return (
        <Text key={index} style={{ fontFamily: FONT_FAMILY.bold }}>
          {renderInline(token.tokens)}
        </Text>
      );
    if (token.type === 'em')
      return (
        <Text key={index} style={{ fontFamily: FONT_FAMILY.semiBold }}>
          {renderInline(token.tokens)}
        </Text>
      );
    if ('tokens' in token && token.tokens)
      return <Fragment key={index}>{renderInline(token.tokens)}</Fragment>;
    return 'text' in token ? token.text : token.raw;
  });
}

function MarkdownList({
  list,
  direction,
}: {
  list: Tokens.List;
  direction: TextDirection;
}): ReactElement {
  const isReversed = useTheme().isRtl !== (direction === 'rtl');
  return (
    <Column gap="sm">
      {list.items.map((item, index) => (
        <Row key={index} align="flex-start" style={isReversed && { flexDirection: 'row-reverse' }}>
          <AppText direction={direction} style={{ flexShrink: 0 }}>
            {list.ordered ? `${Number(list.start) + index}.` : '•'}
          </AppText>
          <Column gap="xs" style={{ flexShrink: 1 }}>
            {renderBlocks(item.tokens, direction)}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

function renderBlocks(tokens: Token[], direction: TextDirection): ReactNode {
  return (tokens as MarkedToken[]).map((token, index) => {
    switch (token.type) {
      case 'space':
      case 'hr':
      case 'def':
        return null;
      case 'list':
        return <MarkdownList key={index} list={token} direction={direction} />;
      case 'blockquote':
        return <Fragment key={index}>{renderBlocks(token.tokens, direction)}</Fragment>;
      case 'table':
        return (
          <AppText key={index} direction={direction}>
            {[token.header, ...token.rows]
              .map(row => row.map(cell => cell.text).join(' · '))
              .join('\n')}
          </AppText>
        );
      default:
        return (
          <AppText
            key={index}
            variant={token.type === 'heading' ? 'bodyStrong' : 'body'}
            direction={direction}
          >
            {renderInline([token])}
          </AppText>
        );
    }
  });
}

/** Partial text can end inside a bold span, whose opening marks would otherwise show. */
function closeBoldSpan(text: string): string {
  const trimmedText = text.replace(/\s*(?<![*\\])\*$/, '').trimEnd();
  if (trimmedText.split('**').length % 2 === 1) return trimmedText;
  return trimmedText.endsWith('**') ? trimmedText.slice(0, -2) : `${trimmedText}**`;
}

export function Markdown({ text, isPartial }: { text: string; isPartial?: boolean }): ReactElement {
  return (
    <Column gap="sm">
      {renderBlocks(lexer(isPartial ? closeBoldSpan(text) : text), getTextDirection(text))}
    </Column>
  );
}

/** For the clipboard and for speech. */
export function stripMarkdown(text: string): string {
  return text.replace(/\\([\\`*_[\]<>#~])|\*\*|^#+ /gm, '$1');
}
