import { range } from 'es-toolkit';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from '@/theme/artwork';
import { useTheme } from '@/theme/theme';

const COLUMN_COUNT = 4;
/** The two positions of the ground floor that the door takes. */
const DOOR_INDEXES = [13, 14];
const WINDOW_INDEXES = range(16).filter((index) => !DOOR_INDEXES.includes(index));

const WING_WINDOWS = [
  ...[120, 156].flatMap((y) => [15, 40].map((x) => ({ x, y }))),
  ...[100, 137, 175].flatMap((y) => [247, 272].map((x) => ({ x, y }))),
];

function getArchPath(x: number, y: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}Z`;
}

interface BuildingIllustrationProps {
  width: number;
  /** Windows are numbered from 0, row by row from the top left. */
  litWindowIndexes?: number[];
  isOnGradient?: boolean;
}

export function BuildingIllustration({
  width,
  litWindowIndexes = [6],
  isOnGradient,
}: BuildingIllustrationProps) {
  const { scheme, colors, isLargeText } = useTheme();
  if (isLargeText && !isOnGradient) return null;

  const palette = ILLUSTRATION_COLORS[isOnGradient ? 'hero' : scheme];
  return (
    <View aria-hidden className="self-center">
      <Svg width={width} height={width * 0.8} viewBox="0 0 300 240">
        <Circle cx={256} cy={30} r={14} fill={palette.moon} />
        <Rect x={0} y={103} width={80} height={150} rx={8} fill={palette.wing} />
        <Rect x={220} y={80} width={80} height={170} rx={8} fill={palette.wing} />
        {WING_WINDOWS.map(({ x, y }) => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={13}
            height={20}
            rx={4}
            fill={palette.wingWindow}
          />
        ))}
        <Path
          d="M66 240V52l16-33h99V5a4 4 0 0 1 4-4h8a4 4 0 0 1 4 4v14h21l16 33v188Z"
          fill={palette.facade}
        />
        {WINDOW_INDEXES.map((index) => (
          <Path
            key={index}
            d={getArchPath(
              86 + (index % COLUMN_COUNT) * 35.3,
              47 + Math.floor(index / COLUMN_COUNT) * 42,
              22,
              29,
            )}
            fill={litWindowIndexes.includes(index) ? colors.accent : palette.window}
          />
        ))}
        <Path d={getArchPath(131, 185, 38, 55)} fill={palette.door} />
      </Svg>
    </View>
  );
}
