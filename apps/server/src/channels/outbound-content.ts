import type { OutboundAttachment, OutboundContent } from './channel-adapter';
import { createRejection, ProviderError } from './provider-error';

export function toFile({ blob, fileName, mime }: OutboundAttachment): File {
  return new File([blob], fileName, { type: mime });
}

/** A choice is identified by its number, as it is on a channel that has no buttons. */
export function toChoices(labels: string[]): { id: string; title: string }[] {
  return labels.map((title, index) => ({ id: String(index + 1), title }));
}

export function createUnsupportedContentError({ type }: OutboundContent): ProviderError {
  return new ProviderError(createRejection('provider_rejected'), `Channel cannot send content of type=${type}`);
}
