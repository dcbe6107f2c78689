import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

const GROOVE_RADII = [47, 45, 43, 41, 38, 36, 34, 32, 29, 27, 25, 23, 21];
/** Pairs of opposite wedges; each narrower pair adds light to the middle of the reflection. */
const SHEEN_HALF_ANGLES = [24, 19, 15, 11, 8, 5, 2];
const SHEEN_ANGLE = -24;

function getRimPoint(degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${(50 + 49 * Math.cos(radians)).toFixed(1)} ${(50 + 49 * Math.sin(radians)).toFixed(1)}`;
}

const SHEEN_PATHS = SHEEN_HALF_ANGLES.map((halfAngle) =>
  [SHEEN_ANGLE, SHEEN_ANGLE + 180]
    .map(
      (angle) =>
        `M50 50L${getRimPoint(angle - halfAngle)}A49 49 0 0 1 ${getRimPoint(angle + halfAngle)}Z`,
    )
    .join(''),
);

const GROOVES_PATH = GROOVE_RADII.map(
  (r) => `M${50 - r} 50a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`,
).join('');

export function Disc({ size, labelColor }: { size: number; labelColor: string }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={49.6} fill="#0E0E11" stroke="#34343C" strokeWidth={0.5} />
      {SHEEN_PATHS.map((path) => (
        <Path key={path} d={path} fill="#FFFFFF" opacity={0.035} />
      ))}
      <Path d={GROOVES_PATH} fill="none" stroke="#000000" strokeWidth={0.45} opacity={0.7} />
      <Circle cx={50} cy={50} r={16} fill={labelColor} />
      <Circle cx={50} cy={50} r={1.4} fill="#0E0E11" />
    </Svg>
  );
}
