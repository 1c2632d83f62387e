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
    <View style={!isCompact && styles.container}>
      <StateMessage
        illustration={
          !isCompact && <IconCircle icon={SearchX} color={ACCENT_COLORS.blue} size={72} />
        }
        title="No matching clothes"
        message="Try another season or type."
      >
        <Button
          label="Clear filters"
          variant="tinted"
          onPress={() => updateItemFilter({ season: null, type: null })}
          style={styles.button}
        />
      </StateMessage>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.xxl },
  // At full width it would reach under the "+" button of a narrow screen.
  button: { alignSelf: 'center' },
});
