interface Round {
  answers: Promise<unknown>[];
  over: Promise<void>;
}

let round: Round | undefined;

async function awaitAll(answers: Round['answers']): Promise<void> {
  // Whoever asks before the next microtask is in the round.
  await Promise.resolve();
  round = undefined;
  await Promise.race([Promise.allSettled(answers), new Promise((resolve) => setTimeout(resolve))]);
}

/**
 * Holds an answer until the others that were asked for at the same moment are in, so that a screen is drawn once for
 * them all. None waits for one that outlasts the present task.
 */
export async function together<T>(answer: Promise<T>): Promise<T> {
  const answers = round?.answers ?? [];
  answers.push(answer);
  round ??= { answers, over: awaitAll(answers) };
  await round.over;
  return answer;
}
