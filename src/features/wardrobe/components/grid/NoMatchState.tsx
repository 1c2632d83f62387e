import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { IconCircle } from '../../../../components/IconCircle';
import { StateMessage } from '../../../../components/states/StateMessage';
import { ACCENT_COLORS } from '../../../../constants/colors';
import { SPACING } from '../../../../constants/spacing';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';
import { updateItemFilter } from '../../store/itemFilterStore';

export function NoMatchState() {
  const { isLargeText, isShort } = useResponsiveLayout();
  const isCompact = isLargeText || isShort;
  return (
    <View style={isCompact ? styles.compactContainer : styles.container}>
      <StateMessage
        illustration={
          <IconCircle icon={SearchX} color={ACCENT_COLORS.blue} size={isCompact ? 40 : 72} />
        }
        title="No matching clothes"
        message="Try another season or type."
      >
        <Button
          label="Clear filters"
          variant="tinted"
          size={isCompact ? 'small' : 'regular'}
          onPress={() => updateItemFilter({ season: null, type: null })}
          style={styles.button}
        />
      </StateMessage>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.xxl },
  compactContainer: { marginTop: -SPACING.md },
  // At full width it would reach under the "+" button of a narrow screen.
  button: { alignSelf: 'center' },
});
