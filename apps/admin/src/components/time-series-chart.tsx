import { MINUTE_MS } from '@combat/domain';
import { Card, Stack, Typography } from '@mui/material';
import { LineChart } from '@mui/x-charts/LineChart';
import type { ReactNode } from 'react';

import { COLORS } from './colors';

const SERIES_COLORS = [COLORS.blueCorner, COLORS.gold, COLORS.error];
const CHART_HEIGHT = 150;

interface TimeSeriesChartProps<Field extends string> {
  title: string;
  /** The current figure, shown beside the title. */
  headline?: string;
  /** Oldest first. `time` is ISO 8601. */
  points: readonly ({ time: string } & Record<NoInfer<Field>, number>)[] | undefined;
  series: readonly { field: Field; label: string }[];
}

export function TimeSeriesChart<Field extends string>({
  title,
  headline,
  points = [],
  series,
}: TimeSeriesChartProps<Field>): ReactNode {
  const hasValues = points.some((point) => series.some(({ field }) => point[field] > 0));
  return (
    <Card component="section" aria-label={title} sx={{ p: 2, minWidth: 0 }}>
      <Stack
        direction="row"
        sx={{
          justifyContent: 'space-between',
          alignItems: 'baseline',
          flexWrap: 'wrap',
          columnGap: 2,
        }}
      >
        <Typography component="h2" variant="h6">
          {title}
        </Typography>
        <Typography color="textSecondary">{headline}</Typography>
      </Stack>
      {hasValues && (
        <LineChart
          height={CHART_HEIGHT}
          colors={SERIES_COLORS}
          hideLegend={series.length === 1}
          skipAnimation
          margin={{ left: 0, bottom: 0 }}
          xAxis={[
            {
              scaleType: 'time',
              tickNumber: 3,
              tickMinStep: MINUTE_MS,
              data: points.map((point) => new Date(point.time)),
              valueFormatter: (time: Date) => time.toLocaleTimeString([], { timeStyle: 'short' }),
            },
          ]}
          yAxis={[{ min: 0, tickMinStep: 1 }]}
          series={series.map(({ field, label }) => ({
            label,
            curve: 'linear',
            showMark: points.length === 1,
            data: points.map((point) => point[field]),
          }))}
        />
      )}
    </Card>
  );
}
