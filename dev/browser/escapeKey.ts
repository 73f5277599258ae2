const interceptors: (() => void)[] = [];

// On the way down, because a focused text input keeps key presses from bubbling.
document.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape') interceptors.at(-1)?.();
  },
  { capture: true },
);

/** Escape stands in for Android's Back button. As there, the latest interceptor wins. */
export function interceptEscape(onBack: () => void): () => void {
  interceptors.push(onBack);
  return () => interceptors.splice(interceptors.indexOf(onBack), 1);
}
