/** Which rows of a list are in view. Not state, or scrolling would keep redrawing the whole list. */
export function trackView(firstScreenful) {
  let first = 0;
  let last = firstScreenful - 1;
  const listeners = new Set();
  return {
    has: (index) => index >= first && index <= last,

    /** The list's `onViewableItemsChanged`. */
    note({ viewableItems }) {
      if (viewableItems.length === 0) return;
      first = viewableItems[0].index;
      last = viewableItems.at(-1).index;
      listeners.forEach((listener) => listener());
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
