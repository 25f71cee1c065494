import { createContext } from 'react';

export interface Focusable {
  focus(): void;
  /** Browsers only. */
  scrollIntoView?(options: { block: 'center' }): void;
  compareDocumentPosition?(other: never): number;
}

const FOLLOWING = 4;
const ALWAYS_IN_SIGHT = 4;

/** A form's controls by field name, so that Enter and a failed save can move the focus. */
export class FieldOrder {
  private readonly controls = new Map<string, Focusable>();
  private readonly labels = new Map<string, string>();

  register(name: string, label: string, control: Focusable | null): void {
    this.labels.set(name, label);
    if (control) this.controls.set(name, control);
    else this.controls.delete(name);
  }

  has(name: string): boolean {
    return this.controls.has(name);
  }

  /** None for a form so short that every field is in sight. */
  labelsOf(wanted: (name: string) => boolean): string[] {
    if (this.controls.size <= ALWAYS_IN_SIGHT) return [];
    return [...this.controls.keys()].filter(wanted).flatMap((name) => this.labels.get(name) ?? []);
  }

  /** False if `name` is the last field. */
  focusAfter(name: string): boolean {
    const ordered = this.ordered();
    const next = ordered[ordered.findIndex(([other]) => other === name) + 1];
    next?.[1].focus();
    return next !== undefined;
  }

  focusFirst(wanted: (name: string) => boolean): void {
    const control = this.ordered().find(([name]) => wanted(name))?.[1];
    control?.focus();
    control?.scrollIntoView?.({ block: 'center' });
  }

  /** As they stand on the screen: a field that appears later is not last for that. */
  private ordered(): [string, Focusable][] {
    return [...this.controls].sort(([, a], [, b]) =>
      (b.compareDocumentPosition?.(a as never) ?? FOLLOWING) & FOLLOWING ? 1 : -1,
    );
  }
}

export const FieldOrderContext = createContext<FieldOrder | null>(null);
