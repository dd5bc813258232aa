import type { CustomerIdentity } from '../../../channels/channel-adapter';
import { getPhoneForms } from '../../../channels/whatsapp/phone-forms';

export function listPhoneForms({ externalPhone }: CustomerIdentity): string[] {
  return externalPhone === null ? [] : getPhoneForms(externalPhone);
}

export function hasCommonIdentifier(first: CustomerIdentity, second: CustomerIdentity): boolean {
  return hasUserIdOf(first, second) || hasPhoneOf(first, second) || hasPhoneOf(second, first);
}

/** Finds a customer by `externalUserId` first and by phone number second. */
export function findByIdentity<Item extends { identity: CustomerIdentity }>(
  items: Item[],
  customer: CustomerIdentity,
): Item | undefined {
  return (
    items.find(({ identity }) => hasUserIdOf(identity, customer)) ??
    items.find(({ identity }) => hasPhoneOf(identity, customer))
  );
}

function hasUserIdOf({ externalUserId }: CustomerIdentity, customer: CustomerIdentity): boolean {
  return externalUserId !== null && externalUserId === customer.externalUserId;
}

function hasPhoneOf({ externalPhone }: CustomerIdentity, customer: CustomerIdentity): boolean {
  return externalPhone !== null && listPhoneForms(customer).includes(externalPhone);
}
