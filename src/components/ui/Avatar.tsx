import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, tones, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type AvatarProps = ({ name: string; icon?: undefined } | { icon: IconName; name?: undefined }) & {
  size?: number;
  tone?: Tone;
  solid?: boolean;
};

/** A tinted circle that holds an icon or the first character of a name. */
export function Avatar({
  name,
  icon,
  size = 40,
  tone = 'primary',
  solid = false,
}: AvatarProps): ReactElement {
  const color = solid ? colors.onPrimary : tones[tone].text;
  const backgroundColor = solid ? tones[tone].text : tones[tone].tint;
  const glyphSize = Math.round(size * 0.4);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {icon ? (
        <Icon name={icon} size={glyphSize} color={color} />
      ) : (
        <Text
          bold
          color={color}
          allowFontScaling={false}
          style={{ fontSize: glyphSize, lineHeight: glyphSize * 1.4 }}
        >
          {Array.from(name.trim())[0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
