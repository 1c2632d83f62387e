import Plus from 'lucide-react-native/icons/plus';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { StackHeader } from '../../../components/screen/StackHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryContent } from '../../../components/states/QueryContent';
import { FEELING_OPTIONS } from '../components/feelingOptions';
import { ReadingList } from '../components/ReadingList';
import { ReadingSheet } from '../components/ReadingSheet';
import { CHART_CARD_HEIGHT } from '../components/TemperatureChartCard';
import { useReadings } from '../hooks/useReadings';
import type { Reading } from '../types';

export function ReadingsHistoryScreen() {
  const { query, loadNextPage } = useReadings();
  const [sheetProps, setSheetProps] = useState<{ reading?: Reading } | null>(null);
  const addButtonProps = { label: 'Add reading', icon: Plus, onPress: () => setSheetProps({}) };
  const hasReadings = Boolean(query.data?.length);

  return (
    <Screen
      header={
        <StackHeader
          title="Readings history"
          actions={hasReadings && <IconButton {...addButtonProps} />}
        />
      }
    >
      <QueryContent query={query} skeletonHeights={[CHART_CARD_HEIGHT, 300]}>
        {readings =>
          hasReadings ? (
            <ReadingList
              readings={readings}
              onEdit={reading => setSheetProps({ reading })}
              onEndReached={loadNextPage}
            />
          ) : (
            <ScreenScrollView>
              <EmptyState
                icon={Thermometer}
                smallIcons={FEELING_OPTIONS}
                title="No readings yet"
                message="Log your temperature or how you feel, and see how it changes over time."
              >
                <Button {...addButtonProps} />
              </EmptyState>
            </ScreenScrollView>
          )
        }
      </QueryContent>
      {sheetProps && <ReadingSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}
