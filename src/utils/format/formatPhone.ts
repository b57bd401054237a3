import {parsePhoneNumberFromString} from 'libphonenumber-js';

/** Writes an E.164 number in the national format if it is French, else the international one. */
export function formatPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  return phoneNumber?.format(phoneNumber.country === 'FR' ? 'NATIONAL' : 'INTERNATIONAL') ?? phone;
}
