import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { G, Line, Path, Svg, Text } from 'react-native-svg';
import { font, space } from '../theme/tokens';
import { useColours } from '../theme/useColours';

const HEIGHT = 150;
const CARD_MARGINS = 2 * (space.m + space.l);
const LABEL_SIZE = 11;
const DIGIT_WIDTH = 7;

// Victory's own primitives pass on props that SVG elements don't take.
export const Shape = ({ d, style: { fill, stroke, strokeWidth, strokeDasharray } }) => (
  <Path
    d={d}
    fill={fill}
    stroke={stroke}
    strokeWidth={strokeWidth}
    strokeDasharray={strokeDasharray}
    strokeLinejoin="round"
  />
);

export const Group = ({ children }) => <G>{children}</G>;

/**
 * The rules and labels of a chart that is as wide as a card. `children` gets the props that
 * Victory's marks need, and the functions from data to position.
 */
export function ChartFrame({ label, domain, xTicks, yTicks, children }) {
  const colours = useColours();
  const width = useSafeAreaFrame().width - CARD_MARGINS;
  const labelWidth = DIGIT_WIDTH * Math.max(...yTicks.map((tick) => tick.label.length));
  // Long figures go above their rules, where they take no width from the plot.
  const isBeside = labelWidth < width / 4;
  const left = isBeside ? space.s + labelWidth : 0;
  const padding = { top: space.l, right: 6, bottom: space.xl, left };

  const share = (value, [from, to]) => (value - from) / (to - from);
  const x = (value) => left + share(value, domain.x) * (width - left - padding.right);
  const y = (value) =>
    HEIGHT - padding.bottom - share(value, domain.y) * (HEIGHT - padding.top - padding.bottom);
  const lettering = { fontFamily: font.regular, fontSize: LABEL_SIZE, fill: colours.quiet };
  const marks = {
    standalone: false,
    width,
    height: HEIGHT,
    padding,
    domain,
    groupComponent: <Group />,
  };

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={HEIGHT}>
        {yTicks.map((tick) => (
          <G key={tick.value}>
            <Line
              x1={left}
              x2={width - padding.right}
              y1={y(tick.value)}
              y2={y(tick.value)}
              stroke={colours.hairline}
            />
            <Text
              {...lettering}
              x={isBeside ? left - 6 : 0}
              y={y(tick.value) + (isBeside ? 4 : -4)}
              textAnchor={isBeside ? 'end' : 'start'}
            >
              {tick.label}
            </Text>
          </G>
        ))}
        {xTicks.map((tick) => (
          <Text
            key={tick.value}
            {...lettering}
            x={x(tick.value)}
            y={HEIGHT - 6}
            textAnchor={tick.anchor ?? 'middle'}
          >
            {tick.label}
          </Text>
        ))}
        {children({ marks, x, y })}
      </Svg>
    </View>
  );
}
