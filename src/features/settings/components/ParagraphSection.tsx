import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../components/lists/ListGroup';
import { TitledSection } from '../../../components/lists/TitledSection';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';

interface ParagraphSectionProps {
  title: string;
  paragraphs: readonly { title: string; body: string }[];
}

export function ParagraphSection({ title, paragraphs }: ParagraphSectionProps) {
  return (
    <TitledSection title={title}>
      <ListGroup>
        {paragraphs.map(paragraph => (
          <View key={paragraph.title} style={styles.paragraph}>
            <ThemedText role="heading" weight="semibold">
              {paragraph.title}
            </ThemedText>
            <ThemedText variant="secondary" color="secondaryText">
              {paragraph.body}
            </ThemedText>
          </View>
        ))}
      </ListGroup>
    </TitledSection>
  );
}

const styles = StyleSheet.create({ paragraph: { gap: SPACING.xs, padding: SPACING.lg } });
