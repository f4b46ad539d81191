import { clsx } from 'clsx';
import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const GUTTER = 16;
/** The space that stays visible under the caret, for the field's hint or error. */
const FIELD_CLEARANCE = 64;

/** True where a bar under the content already covers the bottom safe area. */
export const HasBottomBarContext = createContext(false);

export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return use(HasBottomBarContext) ? GUTTER : GUTTER + bottom;
}

export function Screen({ children }: PropsWithChildren) {
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: useSafeAreaInsets().top }}>
      {children}
    </View>
  );
}

export function ScrollContent({
  isCentered,
  children,
}: PropsWithChildren<{ isCentered?: boolean }>) {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
      <View
        className={clsx('grow gap-3 px-4', isCentered && 'justify-center')}
        style={{ paddingBottom }}
      >
        {children}
      </View>
    </ScrollView>
  );
}

/** Keeps the focused field and footer above the keyboard. */
export function KeyboardAwareContent({
  footer,
  children,
}: PropsWithChildren<{ footer: ReactNode }>) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottom + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-4 px-4 pb-4">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
      </KeyboardStickyView>
    </>
  );
}

/** KeyboardAwareContent whose footer holds the form's buttons. */
export function FormContent({ footer, children }: PropsWithChildren<{ footer: ReactNode }>) {
  const paddingBottom = useBottomPadding();
  const paddedFooter = (
    <View className="gap-2 bg-background px-4 pt-2" style={{ paddingBottom }}>
      {footer}
    </View>
  );
  return <KeyboardAwareContent footer={paddedFooter}>{children}</KeyboardAwareContent>;
}

/** A screen that ends in a BottomBar, and shrinks to keep that bar above the keyboard. */
export function KeyboardScreen({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <HasBottomBarContext value>
        <Screen>{children}</Screen>
      </HasBottomBarContext>
    </KeyboardAvoidingView>
  );
}

export function BottomBar({ children }: PropsWithChildren) {
  return (
    <View
      className="border-t border-divider bg-card"
      style={{ paddingBottom: useSafeAreaInsets().bottom }}
    >
      <View className="gap-2 px-4 py-2.5">{children}</View>
    </View>
  );
}
