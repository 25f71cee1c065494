import type { ReactElement } from 'react';

import { Button, type ButtonKind } from './button';
import { DialogFrame } from './dialog-frame';
import { layers } from './layers';
import { observable, useObservable } from './observable';
import { Text } from './text';

export interface Question<T> {
  title: string;
  message: string;
  choices: { label: string; value: T; kind?: ButtonKind }[];
}

const waiting = observable<(Question<unknown> & { answer: (value: unknown) => void })[]>([]);
const useIsTopmostHost = layers();

/** Asks in a dialog. Answers the chosen value, or undefined if the dialog is closed. */
export function ask<const T>(question: Question<T>): Promise<T | undefined> {
  return new Promise((resolve) => {
    const entry = {
      ...question,
      answer(value: unknown): void {
        waiting.set(waiting.get().filter((other) => other !== entry));
        resolve(value as T | undefined);
      },
    };
    waiting.set([...waiting.get(), entry]);
  });
}

interface Confirmation {
  title: string;
  message: string;
  /** Names the action: "Void ticket". */
  yes: string;
  no?: string;
  danger?: boolean;
}

export async function confirm({
  title,
  message,
  yes,
  no = 'Cancel',
  danger,
}: Confirmation): Promise<boolean> {
  const choices: Question<boolean>['choices'] = [
    { label: yes, value: true, kind: danger ? 'danger' : 'primary' },
    { label: no, value: false },
  ];
  return (await ask({ title, message, choices })) === true;
}

/**
 * Shows the oldest question. iOS presents a modal only from the topmost one,
 * so the root and every open Sheet hold a host, and the newest host does the showing.
 */
export function QuestionHost(): ReactElement | null {
  const [question] = useObservable(waiting);
  const isTopmost = useIsTopmostHost();
  if (!question || !isTopmost) return null;
  return (
    <DialogFrame title={question.title} onClose={() => question.answer(undefined)}>
      <Text>{question.message}</Text>
      {question.choices.map(({ label, value, kind }) => (
        <Button key={label} label={label} kind={kind} onPress={() => question.answer(value)} />
      ))}
    </DialogFrame>
  );
}
