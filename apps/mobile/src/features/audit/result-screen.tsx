import { formatTwoDecimals } from '@grain/ledger';
import type { SETTLEMENT_FIELDS, SettlementSheet, Table } from '@grain/sheets';
import { router } from 'expo-router';
import { useFormik } from 'formik';
import { type ReactElement, type ReactNode, useState } from 'react';

import { FilePanel, ProblemList, type SheetProps, SpellingChoices, useWorkedOut } from '@/features/import';
import { BuyerField } from '@/features/lists';
import { CheckFields } from '@/features/payments';
import { newId, useCommand, useFarm, useFarmQuery, useToday, useTrack } from '@/features/session';
import { Form, goBack, Loading, Notice, NumberField, Panel, Screen, SubmitButton, toast } from '@/ui';

import { Findings, TheRest } from './findings';
import { VerdictPanel } from './verdict-panel';

type ResultScreenProps = SheetProps & { onClose: () => void };

/** Reads the sheet, and guesses whose it is. The form takes over from there. */
export function ResultScreen({ onClose, ...file }: ResultScreenProps): ReactElement {
  const { library, table, spelling } = file.sheet;
  const { records } = useFarm();
  const { value, problem } = useWorkedOut(async () => {
    const settlement = await library.readSettlement(table as Table<typeof SETTLEMENT_FIELDS>, spelling);
    return { settlement, buyerId: await library.likelyBuyer(records.farm, settlement.lines) };
  }, [table, spelling]);

  return (
    <AuditForm {...file} {...value} problem={problem} onClose={onClose}>
      <FilePanel {...file} onClose={onClose} needsMatching={problem !== undefined}>
        <SpellingChoices {...file} doubts={value?.settlement.problems ?? []} />
      </FilePanel>
    </AuditForm>
  );
}

interface AuditFormProps extends ResultScreenProps {
  settlement?: SettlementSheet;
  buyerId?: string;
  problem?: string;
  children: ReactNode;
}

function AuditForm({
  sheet: { library },
  settlement,
  buyerId = '',
  problem,
  onClose,
  children,
}: AuditFormProps): ReactElement {
  const [id] = useState(newId);
  const today = useToday();
  const run = useCommand();
  const track = useTrack();
  const form = useFormik({
    enableReinitialize: true,
    initialValues: {
      buyerId,
      checkTotal: settlement?.checkTotal ? formatTwoDecimals(settlement.checkTotal) : '',
      date: settlement?.paidOn ?? today,
      method: 'Check',
      reference: settlement?.reference ?? '',
    },
    async onSubmit({ buyerId, ...check }, helpers) {
      if (
        !audit ||
        !(await run({ name: 'settlement.record', input: { id, ...check, lines: audit.lines } }, helpers)).ok
      )
        return;
      track('payment_recorded');
      toast.success('Settlement recorded');
      if (audit.shortDollars > 0) router.replace({ pathname: '/payments/unpaid', params: { buyerId } });
      else goBack();
    },
  });
  const { values } = form;
  const audit = useFarmQuery(
    async (farm) =>
      settlement && values.buyerId
        ? library.auditCheck(farm, values.buyerId, settlement, values.date || today)
        : undefined,
    [settlement, values.buyerId, values.date],
  );
  const unread = settlement?.problems.map((found) => ({ ...found, outcome: 'skipped' as const })) ?? [];
  const mayRecord = audit !== undefined && audit.lines.length > 0 && unread.length === 0;

  return (
    <Form form={form} guard={false}>
      <Screen
        title="Audit the check"
        width="form"
        back={onClose}
        footer={mayRecord && <SubmitButton label="Record settlement" />}
      >
        {problem ? (
          <Notice tone="danger" message={problem} />
        ) : (
          !settlement && <Loading label="Reading the sheet…" />
        )}
        {unread.length > 0 && (
          <Notice
            tone="danger"
            title="Some rows could not be read"
            message="Their tickets will show as missing. Put them right before you record the check."
          />
        )}
        <ProblemList problems={unread} />
        {settlement && !values.buyerId && (
          <Notice
            tone="warning"
            message="None of these ticket numbers is in your records. Choose the buyer below."
          />
        )}
        {audit && <VerdictPanel audit={audit} verdict={library.verdictOf(audit)} />}
        {settlement?.notes.map((note) => (
          <Notice key={note} message={note} />
        ))}
        {audit && <Findings audit={audit} />}
        {settlement && (
          <Panel title="The check">
            <BuyerField canAdd={false} placeholder="Who wrote it" />
            <NumberField
              name="checkTotal"
              label="Check total"
              prefix="$"
              hint={
                settlement.checkTotal === null
                  ? undefined
                  : 'From the sheet. Change it if the check says otherwise.'
              }
            />
            <CheckFields />
          </Panel>
        )}
        {children}
        {audit && <TheRest audit={audit} />}
      </Screen>
    </Form>
  );
}
