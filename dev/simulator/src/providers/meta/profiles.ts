import type { SimulatedAccount } from '../../account';
import { createGraphError } from './graph-errors';

type Profile = Record<string, unknown>;

/** With Facebook Login, an Instagram token belongs to the linked Page, whose ID is `businessAccountId` here. */
function getTokenOwnerId(account: SimulatedAccount): string {
  const usesLinkedPage = account.type === 'instagram' && account.instagramLogin === 'facebook';
  return usesLinkedPage ? account.businessAccountId : account.externalId;
}

export function isOwnObjectId(account: SimulatedAccount, objectId: string): boolean {
  return objectId === getTokenOwnerId(account) || (objectId === 'me' && account.type !== 'whatsapp');
}

/** Returns `id` and the comma-separated `fields` of the account or of one of its customers. */
export function getProfile(account: SimulatedAccount, objectId: string, fields = 'id'): Profile {
  const id = objectId === 'me' ? getTokenOwnerId(account) : objectId;
  const profile: Profile = { id, ...getProfileFields(account, id) };
  const fieldNames = ['id', ...fields.split(',')];
  const unknownField = fieldNames.find((fieldName) => !(fieldName in profile));
  if (unknownField !== undefined) {
    throw createGraphError('invalidParameter', `objectId=${objectId} has no field=${unknownField}`);
  }
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, profile[fieldName]]));
}

function getProfileFields(account: SimulatedAccount, id: string): Profile {
  if (id === account.externalId) {
    return account.type === 'whatsapp'
      ? { display_phone_number: account.address, verified_name: account.name, quality_rating: 'GREEN' }
      : {
          name: account.address,
          username: account.type === 'instagram' ? account.address : undefined,
          user_id: account.externalId,
        };
  }
  if (id === account.businessAccountId) {
    return { name: account.name, instagram_business_account: { id: account.externalId } };
  }

  const customer = account.findCustomer(id);
  if (!customer || account.type === 'whatsapp') {
    throw createGraphError('unknownObject', `The token has no access to objectId=${id}`);
  }
  if (account.type === 'instagram') {
    return { name: customer.name, username: customer.username, profile_pic: undefined };
  }
  const [firstName, ...otherNames] = customer.name.split(' ');
  return { name: customer.name, first_name: firstName, last_name: otherNames.join(' '), profile_pic: undefined };
}
