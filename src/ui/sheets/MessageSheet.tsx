import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../Text';
import { space } from '../theme';
import { Sheet, SheetBody } from './Sheet';

export interface Message {
  title: string;
  message: string;
}

export function MessageSheet({
  title,
  message,
  close,
  children,
}: Message & { close(): void; children: ReactNode }): ReactNode {
  return (
    <Sheet title={title} onDismiss={close}>
      <SheetBody>
        <Text style={styles.message}>{message}</Text>
        {children}
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: space.small },
});
