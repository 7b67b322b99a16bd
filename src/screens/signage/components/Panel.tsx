import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScaledText, useDisplayScale } from '../../../components/common/ScaledText';
import { Icon, type IconName, Skeleton } from '../../../components/ui';
import { radius, signageColors, spacing } from '../../../styles/theme';

interface PanelProps {
  title: string;
  /** Keeps the title for screen readers only. */
  hideTitle?: boolean;
  caption?: string;
  children: ReactNode;
}

export function Panel({ title, hideTitle, caption, children }: PanelProps): ReactElement {
  const scale = useDisplayScale();
  const padding = { paddingHorizontal: spacing.xl * scale, paddingVertical: 18 * scale };
  return (
    <View role="region" aria-label={title} style={[styles.panel, padding]}>
      {!hideTitle && (
        <View style={styles.header}>
          <ScaledText role="heading" size={18} bold color={signageColors.heading}>
            {title}
          </ScaledText>
          {caption ? (
            <ScaledText size={12} color={signageColors.caption} style={styles.caption}>
              {caption}
            </ScaledText>
          ) : null}
        </View>
      )}
      {children}
    </View>
  );
}

export function PanelMessage({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={[styles.placeholder, styles.message]}>
      <Icon name={icon} size={32 * useDisplayScale()} color={signageColors.caption} />
      <ScaledText size={20} color={signageColors.heading} centered>
        {text}
      </ScaledText>
    </View>
  );
}

export function PanelSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.placeholder}>
      {(['70%', '45%', '55%'] as const).map((width) => (
        <Skeleton key={width} width={width} height={18} style={styles.skeleton} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: signageColors.panel,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  caption: { flexShrink: 1 },
  placeholder: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  message: { alignItems: 'center' },
  skeleton: { backgroundColor: signageColors.skeleton },
});
