import { MAX_CSV_BYTES, type CustomField, type ParsedCsv } from '@inbox/domain';
import { Button, FileButton, Stack, Text } from '@mantine/core';
import { FileUp } from 'lucide-react';
import { useRef, useState, type DragEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getApiError } from '../../api/api-error';
import { describeError } from '../../i18n/describe-error';
import { transfer } from '../../i18n/en/transfer';
import { i18n } from '../../i18n/i18n';
import { isKeyOf } from '../../i18n/is-key-of';
import { SectionCard } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { ToneIcon } from '../../ui/tone-icon';
import { useWorkspaceMutation } from '../data/mutations';
import { LONG_REQUEST_TIMEOUT_MS, type WorkspaceApi } from '../data/workspace-api';

export interface SelectedCsv extends ParsedCsv {
  fileName: string;
  customFields: CustomField[];
}

export function CsvPicker({ onSelect }: { onSelect: (csv: SelectedCsv) => void }): ReactElement {
  const { t } = useTranslation();
  const resetFileInput = useRef<() => void>(null);
  const [isTooLarge, setIsTooLarge] = useState(false);
  const parsing = useWorkspaceMutation(parseFile, { onSuccess: onSelect });
  const errorMessage = isTooLarge ? t('transfer.fileTooLarge') : parsing.error && describeCsvError(parsing.error);

  function selectFile(file: File | null): void {
    if (file === null) {
      return;
    }
    // Without a reset, choosing the corrected file of the same name fires no event.
    resetFileInput.current?.();
    setIsTooLarge(file.size > MAX_CSV_BYTES);
    if (file.size <= MAX_CSV_BYTES) {
      parsing.mutate(file);
    }
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    selectFile(event.dataTransfer.files.item(0));
  }

  return (
    <SectionCard title={t('transfer.importTitle')} description={t('transfer.importHint')}>
      <Stack
        align="center"
        gap="sm"
        p="xl"
        bd="1px dashed var(--mantine-color-default-border)"
        bdrs={12}
        onDragOver={(event) => event.preventDefault()}
        onDrop={handleDrop}
      >
        <ToneIcon icon={FileUp} tone="info" size={48} />
        <Text size="sm" c="dimmed" ta="center">
          {t('transfer.dropHint')}
        </Text>
        <FileButton resetRef={resetFileInput} accept=".csv,.tsv,.txt,text/csv" onChange={selectFile}>
          {(buttonProps) => (
            <Button {...buttonProps} loading={parsing.isPending}>
              {t('transfer.chooseFile')}
            </Button>
          )}
        </FileButton>
      </Stack>
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
    </SectionCard>
  );
}

async function parseFile(api: WorkspaceApi, file: File): Promise<SelectedCsv> {
  const [csv, customFields] = await Promise.all([
    api.sendRequest<ParsedCsv>('/admin/contacts/parse-csv', {
      method: 'POST',
      headers: { 'Content-Type': 'text/csv' },
      body: file,
      timeout: LONG_REQUEST_TIMEOUT_MS,
    }),
    api.fetchList('/custom-fields'),
  ]);
  return { ...csv, customFields, fileName: file.name };
}

function describeCsvError(error: Error): string {
  const { code, details } = getApiError(error) ?? {};
  // An empty file is a request without a body.
  const reason = code === 'invalid_request' ? 'no_rows' : (details?.reason ?? '');
  return isKeyOf(transfer.fileErrors, reason)
    ? i18n.t(`transfer.fileErrors.${reason}`, { rowNumber: Number(details?.rowNumber) })
    : describeError(error);
}
