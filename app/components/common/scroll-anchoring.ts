/**
 * For FlashList's `maintainVisibleContentPosition`. By default the list follows a visible item when its data changes,
 * which leaves a new first item above the viewport.
 */
export const NO_SCROLL_ANCHORING = { disabled: true };
