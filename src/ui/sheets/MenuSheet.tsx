import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { IconTile, type IconName } from '../Icon';
import { Row } from '../Row';
import { space } from '../theme';
import { Touchable } from '../Touchable';
import { Sheet, SheetBody } from './Sheet';
import type { CloseSheet } from './SheetProvider';

export interface Action {
  label: string;
  onPress(): void;
}

export interface MenuItem extends Action {
  icon: IconName;
  detail?: string;
  isDestructive?: boolean;
  disabled?: boolean;
}

export interface Menu {
  title: string;
  isUserTitle?: boolean;
  items: MenuItem[];
  /** A lesser choice, under the others. */
  aside?: Action;
}

export function MenuSheet({ items, aside, close, ...heading }: Menu & { close: CloseSheet<Action> }): ReactNode {
  return (
    <Sheet {...heading} onDismiss={close}>
      <SheetBody>
        <View>
          {items.map((item) => {
            const { icon, label, detail, isDestructive, disabled } = item;
            const tone = isDestructive ? 'problem' : undefined;
            const tile = <IconTile name={icon} tone={tone} size={detail ? 'regular' : 'small'} />;
            return (
              <Touchable
                key={label}
                aria-label={label}
                accessibilityHint={detail}
                disabled={disabled}
                onPress={() => close(item)}
                style={styles.item}
              >
                <Row leading={tile} title={label} detail={detail} tone={tone} />
              </Touchable>
            );
          })}
        </View>
        {aside && <Button kind="quiet" label={aside.label} onPress={() => close(aside)} />}
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { justifyContent: 'center', paddingVertical: space.small },
});
