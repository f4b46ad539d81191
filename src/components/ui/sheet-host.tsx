import { useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getAdapters } from '@/config/runtime';
import { useBackButton } from '@/hooks/use-back-button';
import { useFocusStore } from '@/state/focus-store';
import { closeSheet, useOverlayStore, type SheetContent } from '@/state/overlay-store';
import { MOTION_DURATION_MS } from '@/theme/theme';
import { Button } from './button';
import { GUTTER } from './screen';
import { Text } from './text';

function Sheet({ title, message, body }: SheetContent) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const titleRef = useRef<View>(null);
  useBackButton(closeSheet);

  useEffect(() => {
    getAdapters().accessibility.moveFocus(titleRef);
  }, []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={closeSheet}
      style={StyleSheet.absoluteFill}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={{ flex: 1, justifyContent: 'flex-end' }}
      >
        <Animated.View
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          style={StyleSheet.absoluteFill}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            importantForAccessibility="no"
            className="flex-1 bg-scrim"
            onPress={closeSheet}
          />
        </Animated.View>
        <Animated.View
          entering={FadeInDown.duration(MOTION_DURATION_MS)}
          style={{ flexShrink: 1, marginTop: top + GUTTER }}
        >
          <View className="shrink overflow-hidden rounded-t-sheet bg-card">
            <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
              <View className="gap-2.5 px-4 pt-6" style={{ paddingBottom: bottom + GUTTER }}>
                <View className="gap-1.5 px-1 pb-1.5">
                  <View ref={titleRef} accessible accessibilityRole="header">
                    <Text variant="subtitle">{title}</Text>
                  </View>
                  {message ? <Text color="foreground-secondary">{message}</Text> : null}
                </View>
                {body}
                <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
              </View>
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Returns focus to the control that opened the first sheet, once the last one has closed. */
function useFocusRestoration(isSheetOpen: boolean): void {
  useEffect(() => {
    const { lastControlRef } = useFocusStore.getState();
    if (!isSheetOpen || !lastControlRef) return;
    return () => getAdapters().accessibility.moveFocus(lastControlRef);
  }, [isSheetOpen]);
}

/**
 * Draws the open sheet over children. It is not a native Modal, because iOS cannot present a
 * picker or a second sheet while a Modal is closing.
 */
export function SheetHost({ children }: PropsWithChildren) {
  const sheet = useOverlayStore((state) => state.sheet);
  useFocusRestoration(sheet !== null);
  return (
    <>
      <View collapsable={false} className="flex-1" aria-hidden={sheet !== null}>
        {children}
      </View>
      {sheet && <Sheet key={sheet.title} {...sheet} />}
    </>
  );
}
