import type { ImportErrorReason } from '@inbox/domain';

export type ParseResult<Value> = { isValid: true; value: Value } | { isValid: false; reason: ImportErrorReason };
