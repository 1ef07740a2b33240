import { StyleSheet } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { useApp } from '../../../hooks/use-app';
import { reportFailure } from '../../../services/snackbar';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';

/** Renders paragraphs, bullet lists, bold text and links with the app's own text styles. */
const RULES: RenderRules = {
  body: ({ key }, children) => (
    <Column key={key} gap="md">
      {children}
    </Column>
  ),
  paragraph: ({ key }, children) => <Column key={key}>{children}</Column>,
  bullet_list: ({ key }, children) => (
    <Column key={key} gap="sm" role="list">
      {children}
    </Column>
  ),
  list_item: ({ key }, children) => (
    <Row key={key} role="listitem" style={styles.listItem}>
      <AppText aria-hidden color="accent">
        •
      </AppText>
      <Column isFlexible>{children}</Column>
    </Row>
  ),
  textgroup: ({ key }, children) => <AppText key={key}>{children}</AppText>,
  text: ({ content }) => content,
  softbreak: () => ' ',
  strong: ({ key }, children) => (
    <AppText key={key} variant="bodyStrong">
      {children}
    </AppText>
  ),
  link: ({ key, attributes }, children, _parents, _styles, onLinkPress) => (
    <AppText
      key={key}
      role="link"
      variant="bodyStrong"
      color="accent"
      style={styles.link}
      onPress={() => onLinkPress?.(String(attributes.href))}
    >
      {children}
    </AppText>
  ),
};

export function ThemedMarkdown({ markdown }: { markdown: string }) {
  const app = useApp();

  /** Returns false, so that the library does not open `url` a second time. */
  function handleLinkPress(url: string): boolean {
    void reportFailure(app, app.device.openUrl(url), `Couldn't open ${url}`);
    return false;
  }

  return (
    <Markdown rules={RULES} onLinkPress={handleLinkPress}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  listItem: { alignItems: 'flex-start' },
  link: { textDecorationLine: 'underline' },
});
