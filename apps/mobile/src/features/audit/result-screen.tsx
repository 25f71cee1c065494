import { auditCheck, formatTwoDecimals, likelyBuyer, parseNumber } from '@grain/ledger';
import { router } from 'expo-router';
import { useFormik } from 'formik';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useState } from 'react';

import { BuyerField, OwnerField } from '@/features/lists';
import { CheckFields } from '@/features/payments';
import { usePrint } from '@/features/report-page';
import { newId, useCommand, useFarmQuery, useToday, useTrack } from '@/features/session';
import {
  Button,
  Form,
  goBack,
  LoadingScreen,
  Notice,
  NumberField,
  Panel,
  Screen,
  SubmitButton,
  toast,
} from '@/ui';

import { auditReport } from './audit-report';
import { withoutDoubts } from './corrections';
import { Doubts } from './doubts';
import { Findings, TheRest } from './findings';
import { RowSheet } from './row-sheet';
import type { OpenStatement } from './use-statement';
import { VerdictPanel } from './verdict-panel';

type ResultScreenProps = OpenStatement & { onClose: () => void };

/** Guesses whose sheet it is. The form takes over from there. */
export function ResultScreen(props: ResultScreenProps): ReactElement {
  const guess = useFarmQuery(
    async (farm) => ({ buyerId: await likelyBuyer(farm, props.statement) }),
    [props.statement],
  );
  return guess ? (
    <AuditForm {...props} buyerId={guess.buyerId ?? ''} />
  ) : (
    <LoadingScreen title="Audit the check" />
  );
}

function AuditForm({
  statement: asRead,
  pictures,
  buyerId,
  onClose,
}: ResultScreenProps & { buyerId: string }): ReactElement {
  const [id] = useState(newId);
  const [statement, setStatement] = useState(asRead);
  const [openRow, setOpenRow] = useState<number>();
  const today = useToday();
  const run = useCommand();
  const track = useTrack();
  const form = useFormik({
    initialValues: {
      buyerId,
      ownerId: '',
      amount: asRead.amount === null ? '' : formatTwoDecimals(asRead.amount),
      date: asRead.date ?? today,
      method: 'Check',
      reference: asRead.reference ?? '',
    },
    async onSubmit({ amount, ownerId, ...face }, helpers) {
      if (!audit) return;
      const input = {
        id,
        ...face,
        ...(ownerId && { ownerId }),
        amount: amount || (audit.checkTotal ?? ''),
        ...audit.check,
      };
      if (!(await run({ name: 'check.record', input }, helpers)).ok) return;
      track('payment_recorded');
      toast.success('Check recorded');
      if (audit.shortBy > 0)
        router.replace({ pathname: '/payments/unpaid', params: { buyerId: face.buyerId } });
      else goBack();
    },
  });
  const { values } = form;
  const audit = useFarmQuery(
    async (farm) => {
      const amount = parseNumber(values.amount) || null;
      const checked =
        amount === statement.amount ? statement : withoutDoubts({ ...statement, amount }, 'amount');
      const options = {
        buyerId: values.buyerId,
        ownerId: values.ownerId || undefined,
        date: values.date || today,
      };
      return values.buyerId ? auditCheck(farm, checked, options) : undefined;
    },
    [statement, values.buyerId, values.ownerId, values.amount, values.date],
  );
  const printing = usePrint(audit && auditReport(audit, values));

  return (
    <>
      <Form form={form} guard={false}>
        <Screen
          title="Audit the check"
          width="form"
          back={onClose}
          footer={audit && <SubmitButton label="Record the check" />}
        >
          {!values.buyerId && (
            <Notice
              tone="warning"
              message="None of these ticket numbers is in your records. Choose the buyer below."
            />
          )}
          {audit && <VerdictPanel audit={audit} />}
          <Doubts statement={statement} pictures={pictures} onChange={setStatement} onOpenRow={setOpenRow} />
          {audit && <Findings audit={audit} onOpenRow={setOpenRow} />}
          {audit && (
            <Button label="Print the findings" icon={Printer} busy={printing.busy} onPress={printing.print} />
          )}
          <Panel title="The check">
            <BuyerField canAdd={false} placeholder="Who wrote it" />
            <OwnerField label="Payee" />
            <NumberField
              name="amount"
              label="Check total"
              prefix="$"
              placeholder={audit?.checkTotal ? formatTwoDecimals(audit.checkTotal) : undefined}
              hint="As it is on the check itself."
            />
            <CheckFields />
          </Panel>
          {audit && <TheRest audit={audit} onOpenRow={setOpenRow} />}
        </Screen>
      </Form>
      {audit && openRow !== undefined && (
        <RowSheet
          statement={statement}
          at={openRow}
          audit={audit}
          pictures={pictures}
          onChange={setStatement}
          onClose={() => setOpenRow(undefined)}
        />
      )}
    </>
  );
}
