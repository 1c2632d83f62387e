import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import type { IconComponent } from '../../../types/icon';

interface Highlight {
  icon: IconComponent;
  color: string;
  title: string;
  detail: string;
}

export function HighlightList({ highlights }: { highlights: readonly Highlight[] }) {
  return (
    <View style={styles.list}>
      {highlights.map(({ icon, color, title, detail }) => (
        <View key={title} accessible style={styles.row}>
          <IconCircle icon={icon} color={color} />
          <View style={styles.texts}>
            <ThemedText weight="medium">{title}</ThemedText>
            <ThemedText variant="secondary" color="secondaryText">
              {detail}
            </ThemedText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: 326, alignSelf: 'center', gap: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
