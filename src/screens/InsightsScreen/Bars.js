import { Rect } from 'react-native-svg';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { Card } from '../../components/Card';
import { ChartFrame } from '../../components/ChartFrame';
import { SectionHeading } from '../../components/SectionHeading';
import { t } from '../../i18n';
import { formatDay, formatMonth, formatNumber, formatWeekday } from '../../i18n/format';
import { useColours } from '../../theme/useColours';

const WIDEST_BAR = 28;

function Bar({ x, y, y0, slot, fill }) {
  const width = Math.min(WIDEST_BAR, slot * 0.7);
  return y < y0 ? (
    <Rect
      x={x - width / 2}
      y={y}
      width={width}
      height={y0 - y}
      rx={Math.min(4, width / 3)}
      fill={fill}
    />
  ) : null;
}

function roundUp(count) {
  const step = 10 ** Math.floor(Math.log10(count));
  return step * Math.ceil(count / step);
}

function ticksFor(window, bars, nameOf) {
  if (window === 'week')
    return bars.map((_, index) => ({ value: index, label: formatWeekday(index + 1, 'short') }));
  if (bars.length <= 4) return bars.map(({ day }, index) => ({ value: index, label: nameOf(day) }));
  const middle = Math.floor(bars.length / 2);
  return [
    { value: -0.5, label: nameOf(bars[0].day), anchor: 'start' },
    { value: middle, label: nameOf(bars[middle].day) },
    { value: bars.length - 0.5, label: nameOf(bars.at(-1).day), anchor: 'end' },
  ];
}

export function Bars({ insights: { window, bars }, today }) {
  const colours = useColours();
  const byMonth = window === 'allTime';
  const nameOf = (day) => (byMonth ? formatMonth(day) : formatDay(day, today));
  const tallest = bars.reduce((a, b) => (b.count > a.count ? b : a));
  const top = 2 * roundUp(Math.max(1, tallest.count / 2));

  return (
    <>
      <SectionHeading title={t(byMonth ? 'insights.byMonth' : 'insights.byDay')} />
      <Card>
        <ChartFrame
          label={t('insights.chart', { count: tallest.count, when: nameOf(tallest.day) })}
          domain={{ x: [-0.5, bars.length - 0.5], y: [0, top] }}
          xTicks={ticksFor(window, bars, nameOf)}
          yTicks={[0, top / 2, top].map((value) => ({ value, label: formatNumber(value) }))}
        >
          {({ marks, x }) => (
            <VictoryBar
              {...marks}
              data={bars.map(({ count }, index) => ({ x: index, y: count }))}
              dataComponent={<Bar slot={x(1) - x(0)} fill={colours.primary} />}
            />
          )}
        </ChartFrame>
      </Card>
    </>
  );
}
