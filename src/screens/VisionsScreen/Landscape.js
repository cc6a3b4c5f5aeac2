import { Circle, Path, Rect, Svg } from 'react-native-svg';

/** Hills in a vision's colour, for a card with no photo. The id gives each its own skyline. */
export function Landscape({ vision: { id, colour } }) {
  const vary = (digit, from, to) => from + (parseInt(id[digit], 16) / 15) * (to - from);
  const peak = vary(0, 22, 78);
  const farHills = `M0 ${vary(1, 62, 72)} L${peak} ${vary(2, 36, 48)} L100 ${vary(3, 62, 76)} V100 H0Z`;
  const nearHills = `M0 ${vary(4, 70, 86)} Q30 ${vary(5, 56, 74)} 55 76 T100 ${vary(6, 66, 82)} V100 H0Z`;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={100} height={100} fill={colour} />
      <Circle cx={peak < 50 ? 74 : 26} cy={vary(7, 22, 32)} r={8} fill="#fff" opacity={0.75} />
      <Path d={farHills} fill="#fff" opacity={0.22} />
      <Path d={nearHills} fill={colour} />
      <Path d={nearHills} fill="#000" opacity={0.25} />
    </Svg>
  );
}
