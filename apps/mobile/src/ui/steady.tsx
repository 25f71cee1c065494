import {
  type ComponentType,
  memo,
  type ReactElement,
  type ReactNode,
  useInsertionEffect,
  useState,
} from 'react';
import isEqual from 'react-fast-compare';

type Handler = (...args: unknown[]) => unknown;

/** Hands on, for each `on…` prop, one function that never changes and that calls the latest. */
class Relay {
  private latest: Record<string, unknown> = {};
  private readonly handlers: Record<string, Handler> = {};

  follow(props: object): void {
    this.latest = props as Record<string, unknown>;
  }

  handlersFor(props: object): Record<string, Handler> {
    const relayed: Record<string, Handler> = {};
    for (const [name, value] of Object.entries(props)) {
      if (typeof value !== 'function' || !name.startsWith('on')) continue;
      relayed[name] = this.handlers[name] ??= (...args) =>
        (this.latest[name] as Handler | undefined)?.(...args);
    }
    return relayed;
  }
}

/**
 * A component that draws again only when it would look different, so that a key redraws one field and not the form.
 * Props are compared by value, and a new `on…` handler is no change. Use it in place of a bare `memo`, inside which
 * React 19.2 never updates `useEffectEvent`, so that a query would keep its first filter.
 */
export function steady<Props extends object>(Control: ComponentType<Props>): (props: Props) => ReactElement {
  const Memo = memo(Control, isEqual) as ComponentType<Props>;
  return function Steady(props) {
    const [relay] = useState(() => new Relay());
    useInsertionEffect(() => relay.follow(props));
    return <Memo {...props} {...relay.handlersFor(props)} />;
  };
}

/** Skips its children while their props keep the same values: the rows of a list whose screen draws again. */
export const WhenChanged = memo(function WhenChanged({ children }: { children: ReactNode }): ReactNode {
  return children;
}, isEqual);
