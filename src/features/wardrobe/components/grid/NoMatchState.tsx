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
  const { isShort } = useResponsiveLayout();
  return (
    <View style={!isShort && styles.container}>
      <StateMessage
        illustration={<IconCircle icon={SearchX} color={ACCENT_COLORS.blue} size={72} />}
        title="No matching clothes"
        message="Nothing in your wardrobe fits these filters yet."
      >
        <Button
          label="Clear filters"
          variant="tinted"
          onPress={() => updateItemFilter({ season: null, type: null })}
        />
      </StateMessage>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: SPACING.xxl } });
