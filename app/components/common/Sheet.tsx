import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { closeSheet, openSheet, type SheetContent } from './overlays/sheet-store';
import { dismissToast, useToastStore } from './toast';

export interface SheetProps extends SheetContent {
  isOpen: boolean;
}

/**
 * A modal bottom sheet. Its children mount when it opens and render in `SheetHost`, where they have the app's providers
 * and the screen's navigation, but no context that the screen itself provides. It keeps its last content while closing.
 * The children update one commit after the owner, so they must hold a text field's state: a late value moves the caret.
 */
export function Sheet({ isOpen, ...content }: SheetProps) {
  const ownerId = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  // A layout effect updates the host before paint.
  useLayoutEffect(() => {
    if (isOpen) openSheet({ ownerId, content, navigation, route });
  });
  useLayoutEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    // An earlier Undo would cover the top of the sheet for several seconds.
    if (useToastStore.getState().toast?.action) dismissToast();
    return () => closeSheet(ownerId);
  }, [isOpen, ownerId]);

  return null;
}
