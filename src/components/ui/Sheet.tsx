import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { colors, radius, sizes, spacing } from '../../styles/theme';
import { confirmDiscard } from './discardGuard';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { SheetOverlayHost } from './OverlayHost';
import { resolveConfirmation, useOverlayStore } from './overlayStore';
import { Text } from './Text';

const MIN_SWIPE_DISTANCE = 48;

interface SheetProps {
  /** Defaults to true, for a sheet that is rendered conditionally. */
  visible?: boolean;
  title: string;
  /** Leaves the heading to the content. `title` still labels the dialog. */
  hideTitle?: boolean;
  onClose: () => void;
  /** Asks before the sheet is dismissed. */
  isDirty?: boolean;
  /** Pass false for a List: the sheet then has a fixed height and no padding. */
  scroll?: boolean;
  footer?: ReactNode;
  /** The dialog's width on a tablet. */
  maxWidth?: number;
  children: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog on a tablet. */
export function Sheet({ visible = true, ...props }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  hideTitle = false,
  onClose,
  isDirty = false,
  scroll = true,
  footer,
  maxWidth = 520,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const isConfirming = useOverlayStore((state) => state.confirmation !== null);

  async function requestClose(): Promise<void> {
    // A confirmation shares this sheet's native modal, which receives Android's back button.
    if (isConfirming) return resolveConfirmation(false);
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const shape = isTablet
    ? { ...styles.dialog, maxWidth }
    : { ...styles.bottomSheet, paddingBottom: insets.bottom };
  return (
    <ModalLayer
      label={title}
      placement={isTablet ? 'center' : 'bottom'}
      onClose={() => void requestClose()}
      panelStyle={{ ...shape, height: scroll ? undefined : 640 }}
      overlay={<SheetOverlayHost />}
      isCovered={isConfirming}
    >
      <SwipeDownArea onSwipeDown={() => void requestClose()}>
        {!isTablet && <View style={styles.handle} />}
        {!hideTitle && (
          <Text role="heading" variant="subheading" style={[styles.title, { marginLeft: gutter }]}>
            {title}
          </Text>
        )}
      </SwipeDownArea>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { padding: gutter },
            !hideTitle && styles.contentUnderTitle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, { paddingHorizontal: gutter }]}>{footer}</View> : null}
      <IconButton
        icon="times"
        label={t('close')}
        variant="plain"
        color={colors.textMuted}
        onPress={() => void requestClose()}
        style={styles.close}
      />
    </ModalLayer>
  );
}

function SwipeDownArea({
  onSwipeDown,
  children,
}: {
  onSwipeDown: () => void;
  children: ReactNode;
}): ReactElement {
  const startY = useRef(0);
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        startY.current = nativeEvent.pageY;
      }}
      onResponderRelease={({ nativeEvent }) => {
        if (nativeEvent.pageY - startY.current >= MIN_SWIPE_DISTANCE) onSwipeDown();
      }}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { paddingTop: spacing.md, borderRadius: radius.sheet },
  bottomSheet: {
    maxWidth: sizes.formMaxWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  title: { marginRight: sizes.touchTarget + spacing.sm, marginVertical: spacing.sm + 2 },
  close: { position: 'absolute', top: spacing.md, right: spacing.xs },
  content: { gap: spacing.lg },
  contentUnderTitle: { paddingTop: spacing.sm },
  fill: { flex: 1 },
  footer: { gap: spacing.sm, paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
});
