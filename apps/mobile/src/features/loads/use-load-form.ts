import { endOfPath, type Movement, type Notice } from '@grain/ledger';
import { type FormikContextType, useFormik } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { newNameIn, readNames, useAddNewNames } from '@/features/lists';
import { newId, useCommand, useFarm, useFarmQuery } from '@/features/session';
import { goBack, setFormStatus, toast } from '@/ui';

import { loadCommand, type LoadValues, SIZE_FIELD } from './load-values';
import { describeLoad } from './load-words';

interface LoadForm {
  form: FormikContextType<LoadValues>;
  /** What Save would do, once the form holds a load that the ledger would take. */
  preview: { load: Movement | undefined; notices: Notice[] } | undefined;
}

/** A scanned ticket's reading may come late. Whatever the person has not typed follows `start`. */
export function useLoadForm(start: LoadValues, ticketId: string | undefined): LoadForm {
  const { records } = useFarm();
  const run = useCommand();
  const addNewNames = useAddNewNames();
  const [ids] = useState(() => ({ loadId: newId(), ticketId }));

  const form = useFormik({
    initialValues: start,
    async onSubmit(given, helpers) {
      const size = SIZE_FIELD[given.weighing];
      if (given[size].trim() === '' && size !== 'bushels')
        return setFormStatus(helpers, { fields: { [size]: 'Enter the weight' } });
      const values = await addNewNames(given, helpers, (each) => loadCommand(ids, each));
      if (!values) return;
      // The dry bin is named now: by the time this reaches the server, the dryer may run into another.
      const bin = await records.farm.get('bins', values.binId);
      const end = bin && (await endOfPath(records.farm, bin));
      const passed = end && end !== bin && { binId: end.id, wetBinId: values.binId };
      if (!(await run(loadCommand(ids, { ...values, ...passed }), helpers)).ok) return;
      const load = await records.farm.get('movements', ids.loadId);
      if (load) toast.success(`Saved: ${describeLoad(load, await readNames(records.farm))}`);
      goBack();
    },
  });

  const followed = useRef(start);
  const follow = useEffectEvent(() => {
    const untyped = (Object.keys(start) as (keyof LoadValues)[]).filter(
      (name) => form.values[name] === followed.current[name],
    );
    if (followed.current !== start)
      void form.setValues({
        ...form.values,
        ...Object.fromEntries(untyped.map((name) => [name, start[name]])),
      });
    followed.current = start;
  });
  useEffect(() => follow(), [start]);

  const { fieldId } = form.values;
  const command = loadCommand(ids, { ...form.values, fieldId: newNameIn(fieldId) ? '' : fieldId });
  const preview = useFarmQuery(async () => {
    const trial = await records.preview({
      ...command,
      confirm: ['future_day', 'unlikely_figure', 'duplicate', 'closed_books'],
    });
    return trial.ok
      ? { load: await trial.farm.get('movements', ids.loadId), notices: trial.notices }
      : undefined;
  }, [JSON.stringify(command)]);
  return { form, preview };
}
