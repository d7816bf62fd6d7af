import { router } from 'expo-router';
import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';

import { LEARN_STRINGS } from '@/constants/strings/learn';
import { FONT_FAMILIES, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { GroupLabel } from './GroupLabel';

interface MarkdownTextProps {
  markdown: string;
  /** Set inside a sheet, which cannot navigate: links are then plain text. */
  areLinksDisabled?: boolean;
}

/** A link's target is `recipe:ID` or `article:ID`, which map to `/recipe/ID` and `/article/ID`. */
function openLink(target: string): void {
  router.push(`/${target.replace(':', '/')}`);
}

const AMOUNT_WITH_UNIT_PATTERN = /(\d) (kcal|kg|g|mg|mcg|µg|lb|oz|ml|litres?|IU|°C|°F)\b/g;

/** Joins soft line breaks, and keeps an amount on one line with its unit. */
function formatPlainText(text: string): string {
  return text.replaceAll('\n', ' ').replace(AMOUNT_WITH_UNIT_PATTERN, '$1\u00a0$2');
}

function isSourcesHeading(token: MarkedToken): boolean {
  return token.type === 'heading' && token.text === LEARN_STRINGS.sourcesHeading;
}

/** Renders the subset that the content uses: headings, paragraphs, lists, emphasis and links. */
export function MarkdownText({ markdown, areLinksDisabled }: MarkdownTextProps): ReactElement {
  const styles = useStyles();

  function renderInlineTokens(tokens: Token[]): ReactNode[] {
    return (tokens as MarkedToken[]).map((token, index) => {
      const content = 'tokens' in token && token.tokens ? renderInlineTokens(token.tokens) : null;
      if (token.type === 'link' && !areLinksDisabled) {
        return (
          <Text key={index} role="link" style={styles.link} onPress={() => openLink(token.href)}>
            {content}
          </Text>
        );
      }
      if (token.type === 'strong' || token.type === 'em') {
        return (
          <Text key={index} style={styles[token.type]}>
            {content}
          </Text>
        );
      }
      return content ?? ('text' in token ? formatPlainText(token.text) : null);
    });
  }

  function renderList({ items, ordered }: Tokens.List): ReactNode {
    return items.map((item, index) => (
      <View key={index} style={styles.listItem}>
        <AppText
          variant="article"
          color="accent"
          aria-hidden={!ordered}
          style={[styles.marker, ordered && styles.number]}
        >
          {ordered ? `${index + 1}.` : '•'}
        </AppText>
        <AppText variant="article" color="textSecondary" style={styles.listText}>
          {renderInlineTokens(item.tokens)}
        </AppText>
      </View>
    ));
  }

  function renderBlock(token: MarkedToken, index: number): ReactNode {
    switch (token.type) {
      case 'heading':
        return (
          <AppText key={index} role="heading" variant="heading" style={index > 0 && styles.heading}>
            {renderInlineTokens(token.tokens)}
          </AppText>
        );
      case 'paragraph':
        return (
          <AppText key={index} variant="article" color="textSecondary">
            {renderInlineTokens(token.tokens)}
          </AppText>
        );
      case 'list':
        return (
          <View key={index} style={styles.list}>
            {renderList(token)}
          </View>
        );
      default:
        return null;
    }
  }

  const blocks = Lexer.lex(markdown) as MarkedToken[];
  const sourcesIndex = blocks.findIndex(isSourcesHeading);
  const bodyBlocks = sourcesIndex === -1 ? blocks : blocks.slice(0, sourcesIndex);
  const sources = blocks
    .slice(bodyBlocks.length)
    .flatMap((block) => (block.type === 'list' ? block.items : []));

  return (
    <View style={styles.container}>
      {bodyBlocks.map(renderBlock)}
      {sources.length > 0 && (
        <View style={styles.sources}>
          <GroupLabel>{LEARN_STRINGS.sourcesHeading}</GroupLabel>
          {sources.map((source, index) => (
            <AppText key={index} variant="footnote" color="textTertiary">
              {renderInlineTokens(source.tokens)}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 10 },
  heading: { marginTop: SPACING.md },
  list: { gap: SPACING.sm },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  marker: { minWidth: SPACING.md, fontFamily: FONT_FAMILIES.bold },
  number: { minWidth: SPACING.lg, fontVariant: ['tabular-nums'] },
  listText: { flex: 1 },
  sources: {
    gap: SPACING.sm,
    marginTop: SPACING.md,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  strong: { fontFamily: FONT_FAMILIES.semiBold, color: colors.text },
  // The app ships no italic face.
  em: { color: colors.text },
  link: {
    fontFamily: FONT_FAMILIES.semiBold,
    color: colors.accent,
    textDecorationLine: 'underline',
  },
}));
