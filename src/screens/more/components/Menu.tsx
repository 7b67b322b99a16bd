import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Icon, ListRow, Text, type IconName } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { colors, spacing, type Tone } from '../../../styles/theme';

export interface MenuEntry {
  title: string;
  description: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** A list on a phone, and a grid of cards on a tablet. */
export function Menu({ entries }: { entries: MenuEntry[] }): ReactElement {
  const { isTablet } = useLayout();
  if (!isTablet) {
    return (
      <Card divided>
        {entries.map(({ title, description, icon, tone, onPress }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={description}
            leading={<Avatar icon={icon} tone={tone} />}
            chevron
            onPress={onPress}
          />
        ))}
      </Card>
    );
  }
  return (
    <View style={styles.grid}>
      {entries.map(({ title, description, icon, tone, onPress }) => (
        <Card key={title} onPress={onPress} style={styles.tile}>
          <View style={styles.tileHeader}>
            <Avatar icon={icon} tone={tone} size={56} />
            <Icon name="chevron-right" size={14} color={colors.textMuted} />
          </View>
          <Text variant="subheading">{title}</Text>
          <Text muted>{description}</Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  tile: { flexGrow: 1, flexBasis: '30%', gap: spacing.xs, padding: spacing.xl },
  tileHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.lg,
  },
});
