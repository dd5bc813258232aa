/** A mobile number's last eight digits start with 6 to 9. Other numbers are landlines, which have no ninth digit. */
const BRAZILIAN_MOBILE_PATTERN = /^55\d{2}9?[6-9]\d{7}$/;
const MEXICAN_PATTERN = /^521?\d{10}$/;
/** Matches only the form with 9, because the shorter form can be another subscriber's landline. */
const ARGENTINE_MOBILE_PATTERN = /^549\d{10}$/;
const INTERNATIONAL_NUMBER_PATTERN = /^[1-9]\d{4,14}$/;

/** Lists the forms that identify the same subscriber as the `wa_id` `externalPhone`. The first is the one to dial. */
export function getPhoneForms(externalPhone: string): string[] {
  if (BRAZILIAN_MOBILE_PATTERN.test(externalPhone)) {
    const areaPrefix = externalPhone.slice(0, 4);
    const subscriberNumber = externalPhone.slice(-8);
    return [`${areaPrefix}9${subscriberNumber}`, `${areaPrefix}${subscriberNumber}`];
  }

  const nationalNumber = externalPhone.slice(-10);
  if (MEXICAN_PATTERN.test(externalPhone)) {
    return [`52${nationalNumber}`, `521${nationalNumber}`];
  }
  if (ARGENTINE_MOBILE_PATTERN.test(externalPhone)) {
    return [externalPhone, `54${nationalNumber}`];
  }
  return [externalPhone];
}

/** Returns `getPhoneForms` as E.164 numbers. The list is empty when `externalPhone` is not a phone number. */
export function getContactPhones(externalPhone: string | null): string[] {
  if (externalPhone === null || !INTERNATIONAL_NUMBER_PATTERN.test(externalPhone)) {
    return [];
  }
  return getPhoneForms(externalPhone).map((phoneForm) => `+${phoneForm}`);
}
