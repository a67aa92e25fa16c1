import {
  IMPORT_BATCH_SIZE,
  importPeriods,
  listPaidPeriods,
  MAX_IMPORT_MEGABYTES,
  previewImport,
  type DateOrder,
  type ImportPreview,
} from '@charity/rules/contract/subscribers';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { reread } from '../../queries/client';
import { call } from '../../services/api';

/** Unlike `file.text()`, this follows a byte order mark, so Excel's "Unicode text" reads too. */
const textOf = (file: File) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The file has changed or moved. Choose it again.'));
    reader.readAsText(file);
  });

async function previewFile({ file, dateOrder }: { file: File; dateOrder?: DateOrder }) {
  if (file.size > MAX_IMPORT_MEGABYTES * 2 ** 20)
    throw new Error(`Import at most ${MAX_IMPORT_MEGABYTES} MB at a time.`);
  return call(previewImport, { body: { csv: await textOf(file), dateOrder } });
}

/** What is recorded is what the preview showed. After a failure the same periods can be sent again. */
export function useImport() {
  const [sentCount, setSentCount] = useState(0);
  const preview = useMutation({ mutationFn: previewFile });
  const record = useMutation({
    async mutationFn(periods: ImportPreview['periods']) {
      let addedCount = 0;
      for (let from = 0; from < periods.length; from += IMPORT_BATCH_SIZE) {
        setSentCount(from);
        const batch = periods
          .slice(from, from + IMPORT_BATCH_SIZE)
          .map(({ member, ...period }) => ({ ...period, userId: member.id }));
        addedCount += (await call(importPeriods, { body: { periods: batch } })).addedCount;
      }
      return { addedCount, skippedCount: periods.length - addedCount };
    },
    onSettled: () => reread(listPaidPeriods),
  });

  function read(file: File, dateOrder?: DateOrder) {
    record.reset();
    preview.mutate({ file, dateOrder });
  }
  return { read, preview, record, sentCount };
}
