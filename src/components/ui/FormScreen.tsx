import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  actions?: ReactNode;
  /** Stays visible under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: AnimatedRef<Animated.ScrollView>;
}

/** A pushed screen with a back button and one scrolling column. */
export function FormScreen({
  title,
  actions,
  footer,
  scrollRef,
  children,
}: FormScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so it may cover the same padding of the footer.
      keyboardVerticalOffset={footer ? -bottom : 0}
      style={{ flex: 1 }}
    >
      <Screen>
        <View className="w-full max-w-column self-center">
          <StackHeader title={title} actions={actions} />
        </View>
        <Animated.ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: footer ? 0 : bottom }}
        >
          <View className="w-full max-w-column gap-6 self-center px-4 pb-6 pt-3">{children}</View>
        </Animated.ScrollView>
        {footer && (
          <View className="border-t border-border bg-surface" style={{ paddingBottom: bottom }}>
            <View className="w-full max-w-column self-center px-4 py-3">{footer}</View>
          </View>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}
