import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// iOS makes room when it sends the "will" events. Android sends only the "did" ones.
const EVENTS = ['keyboardWillShow', 'keyboardDidShow', 'keyboardWillHide', 'keyboardDidHide'] as const;

export function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = EVENTS.map((event) => Keyboard.addListener(event, () => setIsOpen(event.endsWith('Show'))));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}
