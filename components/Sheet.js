import { createContext, use, useLayoutEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DirectionView } from './DirectionView';
import { SheetPanel } from './SheetPanel';

/** Hides the sheets of a covered screen, whose Modal would stay above a screen that a link or notification opens. */
export const IsScreenFocusedContext = createContext(true);
const SetNestedPanelContext = createContext(null);

function SheetModal({ isVisible, hasExitAnimation, title, onClose, children }) {
  const isScreenFocused = use(IsScreenFocusedContext);
  const [nestedPanelProps, setNestedPanelProps] = useState(null);
  const topPanelProps = nestedPanelProps ?? { title, onClose };

  return (
    <Modal
      visible={isVisible && isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={hasExitAnimation ? 'fade' : 'none'}
      aria-label={topPanelProps.title}
      onRequestClose={topPanelProps.onClose}
    >
      {/* The modal covers the tab bar, so it measures its own insets. */}
      <SafeAreaProvider>
        <DirectionView>
          <View aria-hidden={Boolean(nestedPanelProps)} collapsable={false} style={StyleSheet.absoluteFill}>
            <SetNestedPanelContext value={setNestedPanelProps}>{children}</SetNestedPanelContext>
          </View>
          {nestedPanelProps ? <SheetPanel {...nestedPanelProps} /> : null}
        </DirectionView>
      </SafeAreaProvider>
    </Modal>
  );
}

/** Draws in the enclosing sheet's Modal: when two stacked Modals unmount together, iOS leaves the lower one presented. */
function NestedSheet(panelProps) {
  const setNestedPanelProps = use(SetNestedPanelContext);

  useLayoutEffect(() => {
    setNestedPanelProps(panelProps);
    return () => setNestedPanelProps(null);
  }, [panelProps, setNestedPanelProps]);

  return null;
}

/**
 * A bottom sheet with `title`, `subtitle`, a header `action` (`{ label, onPress }`), a scrolling body and a `footer`.
 * The user cannot close it while `isBusy`. It may contain one other visible Sheet.
 */
export function Sheet({ isVisible = true, hasExitAnimation = true, isBusy, onClose, ...panelProps }) {
  const isNested = use(SetNestedPanelContext) !== null;

  function closeUnlessBusy() {
    if (!isBusy) onClose();
  }

  if (isNested) return isVisible ? <NestedSheet onClose={closeUnlessBusy} {...panelProps} /> : null;
  return (
    <SheetModal
      isVisible={isVisible}
      hasExitAnimation={hasExitAnimation}
      title={panelProps.title}
      onClose={closeUnlessBusy}
    >
      <SheetPanel onClose={closeUnlessBusy} {...panelProps} />
    </SheetModal>
  );
}
