/**
 * Returns `address` in E.164 format, or null unless it is a valid mobile number: names cannot receive a reply, and
 * short codes and premium numbers can charge for one. A national number is read as one of `countryCode`.
 */
export async function parseMobileNumber(address: string, countryCode: string | null): Promise<string | null> {
  // Loaded on first use. This metadata set treats only mobile numbers as valid.
  const { isSupportedCountry, parsePhoneNumberFromString } = await import('libphonenumber-js/mobile');
  const defaultCountry = countryCode !== null && isSupportedCountry(countryCode) ? countryCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(address, { defaultCountry, extract: false });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}
