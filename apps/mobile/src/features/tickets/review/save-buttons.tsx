import { formatTwoDecimals, OWN } from '@grain/ledger';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { newNameIn, useNames } from '@/features/lists';
import {
  Button,
  type ButtonProps,
  ButtonRow,
  Inline,
  type Option,
  Stack,
  SubmitButton,
  useIsWide,
} from '@/ui';

import { BinPrompt, useLikelyBins } from './bin-prompt';
import { DoubtLine } from './doubt-line';
import { ELSEWHERE } from './part-values';
import type { Pinned } from './use-pinned';
import { useOpenTicket } from './use-ticket-form';

interface SaveButtonsProps {
  label: string;
  choices: Option[];
  /** Which parts to draw here. */
  parts: Pinned;
  /** Nothing can be pressed yet. */
  isHeld: boolean;
  second?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** Save says what it will do, since a contract or bin may have been chosen for the person, out of sight. */
export function SaveButtons({ label, choices, parts, isHeld, second }: SaveButtonsProps): ReactElement {
  const { form, figured, sharing } = useOpenTicket();
  const names = useNames();
  const isWide = useIsWide();
  const bins = useLikelyBins();
  const { allocations, binId, fieldId, ignoresShares } = form.values;
  const homes = allocations.map(({ contractId, ownerId }) => {
    const home = choices.find(({ value }) => value === contractId)?.label ?? 'a contract not on the list';
    if (contractId === ELSEWHERE.storage) return names.owner(ownerId) || 'storage';
    return ownerId && contractId === ELSEWHERE.spot ? `${home} for ${names.owner(ownerId)}` : home;
  });
  const effects = [
    sharing.keptBu !== null && `${formatTwoDecimals(sharing.keptBu)} bu to ${homes.join(' + ')}`,
    ...(ignoresShares ? [] : sharing.shares).map(
      ({ ownerId, bushels }) => `${formatTwoDecimals(bushels ?? 0)} to ${names.owner(ownerId ?? OWN.id)}`,
    ),
    binId && `out of ${names.bin(binId) || 'a bin not on the list'}`,
    fieldId && `from ${newNameIn(fieldId) ?? names.field(fieldId)}`,
    !binId && !fieldId && bins.length > 0 && (figured.source ? 'from the field' : 'field or bin not said'),
  ];
  const save = (
    <SubmitButton size="main" label={label} disabled={isHeld} detail={effects.filter(Boolean).join(', ')} />
  );
  const size = isWide ? 'control' : 'small';
  const other = (bins.length > 0 || second) && (
    <ButtonRow>
      {bins.length > 0 && <BinPrompt bins={bins} size={size} />}
      {second && <Button {...second} size={size} disabled={isHeld || form.isSubmitting} />}
    </ButtonRow>
  );
  return isWide ? (
    <Inline wrap={false} align="flex-end" gap="lg">
      <Stack style={styles.others}>{other}</Stack>
      <Stack grow gap="sm">
        <DoubtLine />
        {save}
      </Stack>
    </Inline>
  ) : (
    <>
      {parts.doubts && <DoubtLine />}
      {parts.others && other}
      {parts.save && save}
    </>
  );
}

const styles = StyleSheet.create({ others: { flex: 1.25 } });
