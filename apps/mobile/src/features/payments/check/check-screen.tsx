import { byKind, type Check, checkName, formatDay, formatDollars } from '@grain/ledger';
import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import { History } from '@/features/history';
import { useNames } from '@/features/lists';
import { PhotoViewer, useStoredPhoto } from '@/features/photos';
import { useFarmQuery } from '@/features/session';
import { FlagNotice } from '@/features/sync/flag-notice';
import { Button, Fact, Figure, Inline, Notice, Panel, Screen, space } from '@/ui';

import { CheckMarks } from '../list/check-listing';
import { MissingScreen } from '../missing-screen';
import { DEDUCTION_WORDS } from '../words';
import { CheckLines } from './check-lines';
import { VoidCheckSheet } from './void-sheet';

const SHEET_HEIGHT = 420;

function CheckDetail({ check }: { check: Check }): ReactElement {
  const { id, ownerId, photoKey, flags, reason } = check;
  const [voiding, setVoiding] = useState(false);
  const names = useNames();
  const sheet = useStoredPhoto(photoKey ? { kind: 'settlement', id } : null);
  const stands = check.status === 'recorded';
  const correct = (): void => router.push(`/payments/${encodeURIComponent(id)}/correct`);
  const deductions = byKind([...check.deductionLines, ...check.lines.flatMap((line) => line.deductions)]);

  return (
    <Screen
      title={checkName(check)}
      subtitle={names.buyer(check.buyerId)}
      width="form"
      mainAction={stands ? { label: 'Correct', icon: Pencil, onPress: correct } : undefined}
    >
      <FlagNotice flags={flags} dismiss={{ name: 'check.dismissFlags', input: { id } }} />
      {reason && (
        <Notice title={stands ? 'Reason' : 'Void'} tone={stands ? 'neutral' : 'danger'} message={reason} />
      )}
      <Panel rows>
        <Inline spread align="flex-start" style={{ padding: space.lg }}>
          <Figure label="Received" value={formatDollars(check.amount)} color={stands ? 'ink' : 'muted'} />
          <CheckMarks check={check} />
        </Inline>
        <Fact label="Date">{formatDay(check.date)}</Fact>
        {ownerId && <Fact label="Payee">{names.owner(ownerId)}</Fact>}
        {deductions.map(({ kind, amount }) => (
          <Fact key={kind} label={`${amount < 0 ? 'Premium' : 'Deducted'}: ${DEDUCTION_WORDS[kind]}`}>
            {formatDollars(Math.abs(amount))}
          </Fact>
        ))}
      </Panel>
      <CheckLines check={check} />
      {photoKey && <PhotoViewer photo={sheet} label="Settlement sheet" height={SHEET_HEIGHT} />}
      {stands && <Button label="Void" kind="danger" icon={Ban} onPress={() => setVoiding(true)} />}
      <History table="checks" id={id} />
      {voiding && <VoidCheckSheet check={check} onClose={() => setVoiding(false)} />}
    </Screen>
  );
}

export function CheckScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const check = useFarmQuery(async (farm) => (await farm.get('checks', id)) ?? null, [id]);
  return check ? (
    <CheckDetail check={check} />
  ) : (
    <MissingScreen title="Check" loading={check === undefined} />
  );
}
