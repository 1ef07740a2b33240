import { StyleSheet } from 'react-native';

import { useIsStacked } from '../../../hooks/use-layout';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { ThemedMarkdown } from './ThemedMarkdown';

export interface DocumentSection {
  icon: IconName;
  title: string;
  markdown: string;
}

interface DocumentScreenProps {
  title: string;
  /** The whole page in one or two sentences. */
  summary: string;
  sections: DocumentSection[];
  testID: string;
}

export function DocumentScreen({ title, summary, sections, testID }: DocumentScreenProps) {
  const isStacked = useIsStacked();
  return (
    <Screen testID={testID}>
      <StackHeader title={title} />
      <Card tone="accent">
        <AppText variant="cardTitle">{summary}</AppText>
      </Card>
      {sections.map((section) => (
        <Card key={section.title}>
          <Row gap="md">
            {!isStacked && <IconTile name={section.icon} size={36} />}
            <AppText variant="cardTitle" role="heading" style={styles.title}>
              {section.title}
            </AppText>
          </Row>
          <ThemedMarkdown markdown={section.markdown} />
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
