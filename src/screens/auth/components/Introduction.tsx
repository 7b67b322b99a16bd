import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Text, type IconName } from '../../../components/ui';
import { spacing } from '../../../styles/theme';

interface IntroductionProps {
  icon: IconName;
  heading: string;
  message: string;
}

export function Introduction({ icon, heading, message }: IntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      <Avatar icon={icon} size={64} />
      <Text role="heading" variant="heading" centered>
        {heading}
      </Text>
      <Text muted centered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
