import { createContext, useContext, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { PanelLayer, type PanelLayerProps } from './PanelLayer';

const IsInOverlayContext = createContext(false);

/**
 * A PanelLayer in a native modal. The native transition is disabled because iOS cannot present a modal while
 * another is still being dismissed.
 *
 * A ModalLayer in another's `overlay` shares that native modal. When two stacked native modals close together,
 * iOS can dismiss only the upper one, and the lower one then blocks every touch.
 */
export function ModalLayer({ label, overlay, ...props }: PanelLayerProps & { label: string }): ReactElement {
  const isInOverlay = useContext(IsInOverlayContext);
  const layer = <PanelLayer {...props} overlay={<IsInOverlayContext value>{overlay}</IsInOverlayContext>} />;
  if (isInOverlay) {
    return (
      <View role="dialog" aria-label={label} style={StyleSheet.absoluteFill}>
        {layer}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={props.onClose}
    >
      {layer}
    </Modal>
  );
}
