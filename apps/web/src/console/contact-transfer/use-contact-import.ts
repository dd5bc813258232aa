import { MAX_IMPORT_BATCH_ROW_COUNT, type ImportResult, type ParsedCsv } from '@inbox/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useWorkspaceMutation } from '../data/mutations';
import { LONG_REQUEST_TIMEOUT_MS } from '../data/workspace-api';

const EMPTY_RESULT: ImportResult = { createdCount: 0, updatedCount: 0, unchangedCount: 0, errors: [] };

interface ContactImportState {
  /** After a failure, `mutate` continues with the batch that failed. */
  mutation: UseMutationResult<void, Error, void>;
  result: ImportResult;
  processedRowCount: number;
}

/** Posts the rows in batches, and stops when the component unmounts. */
export function useContactImport({ columns, rows }: ParsedCsv): ContactImportState {
  const [result, setResult] = useState(EMPTY_RESULT);
  const isMounted = useRef(false);
  const processedRowCount = result.createdCount + result.updatedCount + result.unchangedCount + result.errors.length;

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const mutation = useWorkspaceMutation(async (api) => {
    const remainingRows = rows.slice(processedRowCount);
    while (remainingRows.length > 0 && isMounted.current) {
      const batchResult = await api.sendRequest<ImportResult>('/admin/contacts/import', {
        method: 'POST',
        body: { columns, rows: remainingRows.splice(0, MAX_IMPORT_BATCH_ROW_COUNT) },
        timeout: LONG_REQUEST_TIMEOUT_MS,
      });
      setResult((previousResult) => addResults(previousResult, batchResult));
    }
  });

  return { mutation, result, processedRowCount };
}

function addResults(first: ImportResult, second: ImportResult): ImportResult {
  return {
    createdCount: first.createdCount + second.createdCount,
    updatedCount: first.updatedCount + second.updatedCount,
    unchangedCount: first.unchangedCount + second.unchangedCount,
    errors: [...first.errors, ...second.errors],
  };
}
