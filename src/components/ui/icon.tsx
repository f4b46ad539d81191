import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme, type ColorName } from '@/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** An icon is decorative: the control around it carries the label. */
export function Icon({ name, color = 'foreground', size = 22 }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
