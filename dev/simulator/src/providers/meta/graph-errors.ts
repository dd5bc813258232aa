import { z } from 'zod';
import { ProviderError } from '../../provider-error';
import { generateHexId } from '../../random-ids';

const graphErrors = {
  serviceUnavailable: { statusCode: 503, code: 2 },
  invalidToken: { statusCode: 401, code: 190 },
  invalidParameter: { code: 100 },
  unknownObject: { code: 100, subcode: 33 },

  throughputLimit: { statusCode: 429, code: 130429 },
  recipientUnreachable: { code: 131026 },
  mediaRefused: { code: 131053 },
  templateParameterCount: { code: 132000 },
  templateUnavailable: { statusCode: 404, code: 132001 },
  templateTooLong: { code: 132005 },
  templateParameterFormat: { code: 132012 },
  templateParameterCharacters: { code: 132018 },

  callLimit: { statusCode: 429, code: 613 },
  personUnavailable: { code: 551, subcode: 1545041 },
  unknownRecipient: { code: 100, subcode: 2018001 },
  attachmentDownload: { code: 100, subcode: 2018008 },
  attachmentType: { code: 100, subcode: 2018047 },
  attachmentSize: { code: 100, subcode: 2018109 },
  messengerWindowClosed: { code: 10, subcode: 2018278 },
  instagramWindowClosed: { code: 10, subcode: 2534022 },
  appNotReviewed: { statusCode: 403, code: 200, subcode: 2018028 },
};

export function createGraphError(name: keyof typeof graphErrors, details: string): ProviderError {
  const { statusCode, code, subcode } = { statusCode: 400, subcode: undefined, ...graphErrors[name] };
  return new ProviderError(statusCode, {
    error: {
      message: `(#${code}) ${details}`,
      type: 'OAuthException',
      code,
      error_subcode: subcode,
      error_data: { details },
      fbtrace_id: generateHexId(),
    },
  });
}

export function parseGraphInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createGraphError('invalidParameter', z.prettifyError(result.error));
  }
  return result.data;
}
