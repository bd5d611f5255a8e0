import type { Schemas } from '@tendero/api';
import { Row, spacing, Text, useColors } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { useFormats } from '../../../format/FormatsProvider';
import { joinDetails } from '../../../format/text';
import { buildSalesBars, type SalesBar } from '../salesBars';

const CHART_HEIGHT = 104;
const MAX_BAR_WIDTH = 36;
/** A day without sales keeps a stub of this fraction of the chart's height. */
const MIN_BAR_FRACTION = 0.02;

interface BarsProps {
  bars: SalesBar[];
  bestBar: SalesBar;
  selectedBar: SalesBar;
  onSelect: (bar: SalesBar) => void;
}

const Bars = ({ bars, bestBar, selectedBar, onSelect }: BarsProps) => {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const columnWidth = width / bars.length;
  const barWidth = Math.min(columnWidth * 0.72, MAX_BAR_WIDTH);

  const getBarColor = (bar: SalesBar): string => {
    if (bar === selectedBar) return colors.onHighlight;
    return bar.hundredths > 0 ? colors.highlightBar : colors.highlightVariant;
  };
  const data = bars.map((bar) => ({
    value: Math.max(bar.hundredths / bestBar.hundredths, MIN_BAR_FRACTION),
    frontColor: getBarColor(bar),
  }));

  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.bars}>
      {width > 0 && (
        <View style={{ marginLeft: (columnWidth - barWidth) / 2 }}>
          <BarChart
            data={data}
            width={width}
            height={CHART_HEIGHT}
            maxValue={1}
            barWidth={barWidth}
            spacing={columnWidth - barWidth}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={3}
            barBorderTopRightRadius={3}
            yAxisLabelWidth={0}
            yAxisExtraHeight={0}
            xAxisLabelsHeight={0}
            xAxisThickness={0}
            yAxisThickness={0}
            hideRules
            hideYAxisText
            disableScroll
            disablePress
          />
        </View>
      )}
      {/* Whole columns take the taps, because a low bar is too small a target. */}
      <View style={[StyleSheet.absoluteFill, styles.columns]}>
        {bars.map((bar) => (
          <Pressable
            key={bar.firstDay}
            testID={bar.firstDay}
            tabIndex={-1}
            onPress={() => onSelect(bar)}
            style={styles.column}
          />
        ))}
      </View>
    </View>
  );
};

export const SalesChart = ({ dailySales }: { dailySales: Schemas['DailySales'][] }) => {
  const { t } = useTranslation();
  const { formatDate, formatWeekdayDate, formatMonth, formatHundredths } = useFormats();
  const [selectedDay, setSelectedDay] = useState<string>();
  const { bars, isMonthly } = buildSalesBars(dailySales);
  const bestBar = bars.reduce((best, bar) => (bar.hundredths >= best.hundredths ? bar : best));
  const selectedBar = bars.find((bar) => bar.firstDay === selectedDay) ?? bestBar;
  const axisIndexes = [0, Math.floor((bars.length - 1) / 2), bars.length - 1];

  const describeBar = ({ firstDay, hundredths }: SalesBar): string =>
    joinDetails(isMonthly ? formatMonth(firstDay) : formatWeekdayDate(firstDay), formatHundredths(hundredths));
  const summary = t(isMonthly ? 'reports.monthlyChart' : 'reports.dailyChart', {
    barCount: bars.length,
    best: describeBar(bestBar),
  });

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Text variant="caption" weight="medium" color="onHighlight" align="right">
        {describeBar(selectedBar)}
      </Text>
      <Bars bars={bars} bestBar={bestBar} selectedBar={selectedBar} onSelect={(bar) => setSelectedDay(bar.firstDay)} />
      <Row isSpread>
        {bars
          .filter((_, index) => axisIndexes.includes(index))
          .map(({ firstDay }) => (
            <Text key={firstDay} variant="caption" color="onHighlightVariant">
              {isMonthly ? formatMonth(firstDay) : formatDate(firstDay)}
            </Text>
          ))}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  bars: { height: CHART_HEIGHT, overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
