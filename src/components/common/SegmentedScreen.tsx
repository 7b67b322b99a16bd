import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../styles/theme';
import { Screen, SegmentedControl } from '../ui';

interface SegmentedScreenProps<Segment extends string> extends ComponentProps<typeof Screen> {
  segments: { value: Segment; label: string }[];
  segment: Segment;
  onSegmentChange: (segment: Segment) => void;
  /** The width of one segment in a tablet's header. */
  segmentWidth?: number;
}

/** A Screen whose segmented control is in the header on a tablet, and above the content on a phone. */
export function SegmentedScreen<Segment extends string>({
  segments,
  segment,
  onSegmentChange,
  segmentWidth = 130,
  actions,
  children,
  ...screenProps
}: SegmentedScreenProps<Segment>): ReactElement {
  const { isTablet } = useLayout();
  const control = (
    <SegmentedControl
      options={segments}
      value={segment}
      onChange={onSegmentChange}
      style={isTablet ? { width: segments.length * segmentWidth } : styles.aboveContent}
    />
  );
  return (
    <Screen
      {...screenProps}
      actions={
        <>
          {isTablet && control}
          {actions}
        </>
      }
    >
      {!isTablet && control}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ aboveContent: { marginHorizontal: spacing.lg, marginTop: spacing.lg } });
