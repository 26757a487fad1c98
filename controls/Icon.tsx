import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { usePalette, type Palette } from './palette';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
  /** For an icon that says something by itself; without it, screen readers pass over the icon. */
  label?: string;
}

export function Icon({ name, size = 26, tone = 'ink', label }: Props) {
  const color = usePalette()[tone];
  const meaning = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return <MaterialDesignIcons name={name} size={size} color={color} {...meaning} />;
}
