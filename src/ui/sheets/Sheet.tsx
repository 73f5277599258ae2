import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../Button';
import { PINNED_TEXT_SCALE, Text } from '../Text';
import { radius, SLIDE_MILLISECONDS, space, themedStyles, TOUCH_TARGET } from '../theme';
import { useIsKeyboardOpen } from '../useIsKeyboardOpen';
import { useSheetLayer } from './SheetProvider';

const DRAG_TO_DISMISS = 80;

interface Props {
  title: string;
  /** The title is the user's own, so it may be long and in Devanagari. */
  isUserTitle?: boolean;
  /** Called for Back, Close, a tap outside and a drag down. Without it the sheet cannot be left. */
  onDismiss?(): void;
  children: ReactNode;
}

export function Sheet({ title, isUserTitle, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
  const { isOpen, isOnTop, interceptBack } = useSheetLayer();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const paddingBottom = useIsKeyboardOpen() ? 0 : bottom;
  const shown = useSharedValue(0);
  const dragged = useSharedValue(0);

  useEffect(() => shown.set(withTiming(isOpen ? 1 : 0, { duration: SLIDE_MILLISECONDS })), [shown, isOpen]);
  useEffect(() => (isOnTop ? interceptBack(() => onDismiss?.()) : undefined), [isOnTop, interceptBack, onDismiss]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(space.small)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragged.set(withTiming(0));
      if (translationY > DRAG_TO_DISMISS) onDismiss?.();
    });
  const fading = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - shown.get()) * height + dragged.get() }] }));

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: top + space.section }]}>
      <Animated.View aria-hidden style={[styles.scrim, fading]}>
        <Pressable tabIndex={-1} onPress={() => onDismiss?.()} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View role="dialog" aria-modal aria-label={title} style={[styles.panel, { paddingBottom }, sliding]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.heading}>
              <Text
                role="heading"
                variant={isUserTitle ? 'userTitle' : 'title'}
                numberOfLines={2}
                maxFontSizeMultiplier={PINNED_TEXT_SCALE}
                style={styles.title}
              >
                {title}
              </Text>
              {onDismiss && <IconButton icon="x" label="Close" onPress={() => onDismiss()} />}
            </View>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A sheet's usual content: padded, and scrolling if it does not fit. */
export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={useStyles().body}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colours.scrim },
  panel: {
    flexShrink: 1,
    backgroundColor: colours.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 42,
    height: 4,
    marginTop: space.small,
    borderRadius: radius.pill,
    backgroundColor: colours.rule,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: space.large,
    paddingRight: space.small,
  },
  title: { flex: 1 },
  body: { padding: space.large, paddingTop: space.tiny, gap: space.medium },
}));
