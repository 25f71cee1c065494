import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { steady } from './steady';

/** A tab whose address has parameters. The router makes them anew at each visit, which must not draw it again. */
export function withParams<Params>(Tab: ComponentType<{ params: Params }>): () => ReactElement {
  const SteadyTab = steady(Tab);
  return function WithParams() {
    return <SteadyTab params={useLocalSearchParams() as Params} />;
  };
}
