import type glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome5Free.json';
import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import type { ReactElement } from 'react';

import { colors } from '../../styles/theme';

export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Icons are decorative: the control that contains one carries the accessibility label. */
export function Icon({ name, size = 16, color = colors.textSecondary }: IconProps): ReactElement {
  return <FontAwesome5 name={name} size={size} color={color} solid aria-hidden />;
}
