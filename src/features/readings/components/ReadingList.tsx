import { isSameMonth } from 'date-fns/isSameMonth';
import { StyleSheet, View } from 'react-native';
import { ListGroupItem } from '../../../components/lists/ListGroupItem';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SPACING } from '../../../constants/spacing';
import { formatMonth } from '../../../utils/dateFormats';
import { toLocalDate, toLocalMonth } from '../../../utils/dates';
import { useDeleteReading } from '../hooks/useDeleteReading';
import type { Reading } from '../types';
import { ReadingRow } from './ReadingRow';
import { TemperatureChartCard } from './TemperatureChartCard';

interface ReadingListProps {
  readings: readonly Reading[];
  onEdit: (reading: Reading) => void;
  onEndReached: () => void;
}

function isInSameMonth(reading: Reading, adjacentReading: Reading | undefined): boolean {
  return adjacentReading !== undefined && isSameMonth(reading.takenAt, adjacentReading.takenAt);
}

/** The temperature chart, then `readings` in one card per month. */
export function ReadingList({ readings, onEdit, onEndReached }: ReadingListProps) {
  const deleteReading = useDeleteReading();
  return (
    <ScreenList
      data={readings}
      keyExtractor={reading => reading.id}
      ListHeaderComponent={<TemperatureChartCard readings={readings} />}
      onEndReached={onEndReached}
      renderItem={({ item: reading, index }) => {
        const month = toLocalMonth(toLocalDate(new Date(reading.takenAt)));
        const isFirst = !isInSameMonth(reading, readings[index - 1]);
        const isLast = !isInSameMonth(reading, readings[index + 1]);
        return (
          <>
            {isFirst && (
              <View style={styles.monthTitle}>
                <SectionTitle title={formatMonth(month)} size="small" />
              </View>
            )}
            <ListGroupItem isFirst={isFirst} isLast={isLast}>
              <ReadingRow reading={reading} onEdit={onEdit} onDelete={deleteReading} />
            </ListGroupItem>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  monthTitle: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
