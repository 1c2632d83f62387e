import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/lists/ListRow';
import { QueryContent } from '../../../components/states/QueryContent';
import { ACCENT_COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { useLatestReadings } from '../hooks/useLatestReadings';
import { ReadingSheet } from './ReadingSheet';
import { ReadingSummary } from './ReadingSummary';

export function ReadingsOverviewCard() {
  const navigation = useNavigation();
  const query = useLatestReadings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <QueryContent query={query} skeletonHeights={[122]} isInline>
        {readings => (
          <Card style={styles.card}>
            {readings.map(reading => (
              <ReadingSummary key={reading.id} reading={reading} />
            ))}
            {readings.length === 0 && (
              <ListRow
                title="No readings yet"
                subtitle="Log your temperature or how you feel."
                leading={<IconCircle icon={Thermometer} color={ACCENT_COLORS.green} />}
              />
            )}
            <View style={styles.actions}>
              <ButtonRow>
                <Button
                  label="Add reading"
                  icon={Plus}
                  variant="tinted"
                  size="small"
                  onPress={() => setIsSheetOpen(true)}
                />
                <Button
                  label="Readings history"
                  variant="text"
                  size="small"
                  onPress={() => navigation.navigate('ReadingsHistory')}
                />
              </ButtonRow>
            </View>
          </Card>
        )}
      </QueryContent>
      {isSheetOpen && <ReadingSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  actions: { paddingHorizontal: SPACING.lg },
});
