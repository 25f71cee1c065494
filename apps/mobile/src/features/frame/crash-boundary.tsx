import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import { Component, type ContextType, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SessionContext } from '@/features/session';
import { Button, EmptyState, useColors } from '@/ui';

export function Breakdown({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View role="main" style={{ flex: 1, justifyContent: 'center', backgroundColor: useColors().ground }}>
      <EmptyState icon={Wrench} title={title} message={message}>
        {children}
      </EmptyState>
    </View>
  );
}

/** Keeps one screen's bug from taking the app down, and reports it to the farm's own server. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  static override contextType = SessionContext;
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    void (this.context as ContextType<typeof SessionContext>)?.client.telemetry.reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Breakdown
        title="This screen stopped working"
        message="Everything that you saved is safe on this device."
      >
        <Button label="Try again" kind="primary" onPress={() => this.setState({ crashed: false })} />
        {router.canGoBack() && <Button label="Go back" onPress={() => router.back()} />}
      </Breakdown>
    );
  }
}
