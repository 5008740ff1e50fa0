import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import type { DayReport } from '../../contract/record';
import { useFormatters } from '../../hooks/use-formatters';
import { colors } from '../../src/theme';

const CHART_HEIGHT = 220;
const MIN_LABELLED_BAR_WIDTH = 28;
const CHART_THEME = {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.textSecondary,
    // SVG text in a browser would otherwise be serif.
    typography: {
        fontFamily: Platform.select({ web: 'system-ui, sans-serif' }),
        axisLabelSize: 12,
    },
};

type ReportMetric = 'dismissalMinutes' | 'medianWaitMinutes' | 'lateCount';

type Props = { reports: DayReport[]; metric: ReportMetric; label: string };

export default function DayChart({ reports, metric, label }: Props): ReactNode {
    const { formatShortDate } = useFormatters();
    const [width, setWidth] = useState(0);
    const points = reports.map((report) => ({
        day: formatShortDate(report.date),
        value: Math.round(report[metric]),
    }));
    return (
        <View
            accessible
            role="img"
            aria-label={`${label} by day. The figures are listed below.`}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={{ height: CHART_HEIGHT }}
        >
            {width > 0 && (
                <BarChart
                    data={points}
                    xKey="day"
                    series={[{ yKey: 'value', label, color: colors.navyRaised }]}
                    yDomain={[
                        0,
                        Math.max(4, ...points.map(({ value }) => Math.ceil(value * 1.15))),
                    ]}
                    width={width}
                    height={CHART_HEIGHT}
                    theme={CHART_THEME}
                    showValuesOnTopOfBars={width / points.length > MIN_LABELLED_BAR_WIDTH}
                />
            )}
        </View>
    );
}
