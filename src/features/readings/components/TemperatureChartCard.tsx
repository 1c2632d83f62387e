import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { OrbitIllustration } from '../../../components/states/OrbitIllustration';
import { QueryContent } from '../../../components/states/QueryContent';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useServices } from '../../../hooks/useServices';
import { useTemperatureChart } from '../hooks/useTemperatureChart';
import type { Reading } from '../types';
import { FEVER_THRESHOLD_C } from '../utils/feverRules';
import { formatTemperature } from '../utils/readingFormats';
import { formatPointRange, getInitialDayCount } from '../utils/temperatureChart';
import { FEELING_OPTIONS } from './feelingOptions';

export const CHART_CARD_HEIGHT = 330;

const PERIOD_OPTIONS = ['3', '7', '30'].map(value => ({ value, label: `${value} days` }));

export function TemperatureChartCard({ readings }: { readings: readonly Reading[] }) {
  const { region } = useServices();
  const today = useCurrentDate();
  const [dayCount, setDayCount] = useState(() => getInitialDayCount(readings, today));
  const query = useTemperatureChart(dayCount);

  return (
    <QueryContent query={query} skeletonHeights={[CHART_CARD_HEIGHT]} isInline>
      {({ points, axisLabels }) => {
        const title = `Temperature, last ${dayCount} days`;
        const rangeText = points.length > 0 ? formatPointRange(points, region) : 'None taken';
        return (
          <Card style={styles.card}>
            <View>
              <ThemedText variant="secondary" color="secondaryText" maxFontSizeMultiplier={1.6}>
                {title}
              </ThemedText>
              <ThemedText variant="heading">{rangeText}</ThemedText>
            </View>
            {points.length > 0 ? (
              <LineChart
                summary={`${title}: ${rangeText}`}
                points={points}
                axisLabels={axisLabels}
                height={148}
                thresholdValue={FEVER_THRESHOLD_C}
                thresholdLabel={`Feverish from ${formatTemperature(FEVER_THRESHOLD_C, region)}`}
              />
            ) : (
              <EmptyChart />
            )}
            <SegmentedControl
              label="Period"
              options={PERIOD_OPTIONS}
              value={String(dayCount)}
              onChange={value => setDayCount(Number(value))}
            />
          </Card>
        );
      }}
    </QueryContent>
  );
}

function EmptyChart() {
  return (
    <View style={styles.emptyChart}>
      <OrbitIllustration icon={Thermometer} smallIcons={FEELING_OPTIONS} size={112} />
      <ThemedText variant="secondary" color="secondaryText" align="center">
        Tap + to add a temperature.
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  // The height of the chart, so that the period control does not move.
  emptyChart: { minHeight: 180, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
