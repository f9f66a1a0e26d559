import { useLayoutEffect } from 'react';

import dismissKeyboard from './dismissKeyboard';
import OverlayWindow from './OverlayWindow';
import { OutsideScrollArea } from './ScrollArea';
import ToastHost from './ToastHost';
import useIsInitialRender from './useIsInitialRender';
import useIsUncovered from './useIsUncovered';

/** Draws over the whole app while its own screen is in front. Back and Escape call `onClose`. */
export default function Overlay({ visible = true, label, onClose, children }) {
  const shown = useIsUncovered() && visible;

  useLayoutEffect(() => {
    if (shown) dismissKeyboard();
  }, [shown]);

  if (!shown) return null;
  return (
    <OverlayWindow label={label} onClose={onClose}>
      <OutsideScrollArea>{children}</OutsideScrollArea>
      <DeferredToastHost />
    </OverlayWindow>
  );
}

/** A toast host is slow to mount and usually empty, so the overlay's first frame omits it. */
function DeferredToastHost() {
  return useIsInitialRender() ? null : <ToastHost />;
}
