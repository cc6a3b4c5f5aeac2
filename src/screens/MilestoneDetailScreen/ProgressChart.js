import { Circle } from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { Area } from 'victory-native/lib/components/victory-primitives/area';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { chartOf } from '../../../core/chart';
import { dayNumber, earliest } from '../../../core/days';
import { ChartFrame, Group, Shape } from '../../components/ChartFrame';
import { t } from '../../i18n';
import { describeValues } from '../../i18n/describe';
import { formatDay, formatNearDay, formatNumber } from '../../i18n/format';
import { useColours } from '../../theme/useColours';
import { useVisionTones } from '../../theme/visionTones';

const endOf = (day) => dayNumber(day) + 1;

// A line sets out as its first day begins. Every later point is where a day ended.
const pointsOf = (series) =>
  series.map(({ day, value }, index) => ({
    x: index === 0 ? dayNumber(day) : endOf(day),
    y: value,
  }));

/** Keeps, in order of importance, the values that are far enough apart to be labelled. */
function spacedOut(values, gap) {
  return values.reduce(
    (kept, value) =>
      kept.every((other) => Math.abs(other - value) >= gap) ? [...kept, value] : kept,
    [],
  );
}

export function ProgressChart({
  view: { milestone, vision, standing, currentValue },
  samples,
  today,
}) {
  const colours = useColours();
  const { ink, wash } = useVisionTones(vision.colour);
  const { first, last, low, high, line, guide } = chartOf({
    milestone,
    standing,
    samples: samples ?? [],
    today,
  });
  const points = pointsOf(line);

  const domain = { x: [dayNumber(first), endOf(last)], y: [low, high] };
  const inner = earliest(today, milestone.deadline);
  const innerShare = (endOf(inner) - domain.x[0]) / (domain.x[1] - domain.x[0]);
  const xTicks = [
    { value: domain.x[0], label: formatNearDay(first, today), anchor: 'start' },
    innerShare > 0.36 &&
      innerShare < 0.7 && { value: endOf(inner), label: formatNearDay(inner, today) },
    { value: domain.x[1], label: formatNearDay(last, today), anchor: 'end' },
  ].filter(Boolean);
  const yTicks = spacedOut(
    [milestone.targetValue, milestone.startValue, low, high],
    (high - low) / 7,
  ).map((value) => ({ value, label: formatNumber(value) }));
  const label = t('milestone.chart', {
    first: formatDay(first, today),
    last: formatDay(last, today),
    values: describeValues(milestone, currentValue),
  });

  return (
    <ChartFrame label={label} domain={domain} xTicks={xTicks} yTicks={yTicks}>
      {({ marks, x, y }) =>
        samples && (
          <>
            <VictoryArea
              {...marks}
              data={points}
              y0={() => milestone.startValue}
              style={{ data: { fill: wash, stroke: ink, strokeWidth: 2.5 } }}
              dataComponent={<Area pathComponent={<Shape />} groupComponent={<Group />} />}
            />
            <VictoryLine
              {...marks}
              data={pointsOf(guide)}
              style={{
                data: {
                  fill: 'none',
                  stroke: colours.outline,
                  strokeWidth: 1,
                  strokeDasharray: '3 4',
                },
              }}
              dataComponent={<Curve pathComponent={<Shape />} />}
            />
            <Circle cx={x(points.at(-1).x)} cy={y(points.at(-1).y)} r={4.5} fill={ink} />
          </>
        )
      }
    </ChartFrame>
  );
}
