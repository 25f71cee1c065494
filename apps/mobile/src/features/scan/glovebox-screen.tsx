import { countOf } from '@grain/ledger';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect, useState } from 'react';

import { useFlags } from '@/features/session';
import type { PickedPhoto } from '@/platform/photo';
import { Button, Fact, Figure, Panel, ProgressBar, Row, Screen, Text } from '@/ui';

import { emptyGlovebox, type GloveboxProgress } from './glovebox';
import { useScanner } from './use-scanner';

/** Many photos at once. Leaving the screen stops the work, as Cancel does. */
export function GloveboxScreen({ photos }: { photos: PickedPhoto[] }): ReactElement {
  const scanner = useScanner();
  const isReaderOn = useFlags().ai_extraction_enabled;
  const [progress, setProgress] = useState<GloveboxProgress>({
    total: photos.length,
    drafts: [],
    refused: [],
  });
  const [isOver, setIsOver] = useState(false);
  const [stop] = useState(() => new AbortController());

  useEffect(() => {
    void emptyGlovebox(scanner, photos, stop.signal, setProgress).then(() => setIsOver(true));
    return () => stop.abort();
  }, [scanner, photos, stop]);

  const { total, drafts, refused } = progress;
  const done = drafts.length + refused.length;
  const read = drafts.filter(({ wasRead }) => wasRead).length;
  const [first] = drafts;
  const footer = !isOver ? (
    <Button label="Cancel" onPress={() => stop.abort()} />
  ) : (
    <>
      {read > 1 && (
        <Button label="Save those that check out" onPress={() => router.replace('/tickets/drafts')} />
      )}
      {first && (
        <Button
          kind="primary"
          size="main"
          label="Review them one by one"
          onPress={() => router.replace(`/tickets/${first.id}/review?then=next`)}
        />
      )}
      <Button
        label={first ? 'Review later' : 'Back to tickets'}
        onPress={() => router.dismissTo('/tickets')}
      />
    </>
  );

  return (
    <Screen
      title={isOver ? `${countOf(drafts.length, 'Draft')} ready` : 'Reading tickets…'}
      width="form"
      footer={footer}
    >
      <Panel>
        <Figure value={`${done} of ${total}`} unit="photos" size="hero" testID="glovebox-count" />
        <ProgressBar fraction={done / total} label="Photos done" height={20} />
        <Text color="muted" aria-live="polite">
          {!isOver
            ? 'Each is kept as a Draft as soon as it is opened. Keep this screen open.'
            : done < total
              ? `Cancelled, so ${countOf(total - done, 'photo')} did not become ${total - done === 1 ? 'a Draft' : 'Drafts'}.`
              : 'A Draft counts toward nothing until you review and save it.'}
        </Text>
      </Panel>
      <Panel rows>
        {isReaderOn && <Fact label="Read">{String(read)}</Fact>}
        <Fact label="To enter by hand">{String(drafts.length - read)}</Fact>
      </Panel>
      {refused.length > 0 && (
        <Panel title={`${countOf(refused.length, 'file')} not added`} rows>
          {refused.map(({ name, why }, at) => (
            <Row key={at} icon={CircleAlert} title={name} detail={why} />
          ))}
        </Panel>
      )}
    </Screen>
  );
}
