// Phones can't list these themselves: Hermes has no Intl.supportedValuesOf.
import type { ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/lab';

// Intl's own list holds every withdrawn currency too. The most used come first.
const currencyCodes = `USD EUR GBP BRL CAD AUD CHF
  AED AFN ALL AMD AOA ARS AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BSD BTN BWP BYN BZD CDF CLP CNY
  COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB FJD FKP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG
  HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL
  LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN
  PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL
  THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR
  ZMW ZWG`.split(/\s+/);

/** Intl still lists these zones by names that nobody would search for. */
const presentNames: Record<string, string> = {
  'America/Buenos_Aires': 'America/Argentina/Buenos_Aires',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
const zones = Intl.supportedValuesOf('timeZone').map((zone) => presentNames[zone] ?? zone);

export const regions: ResultOf<typeof api.listRegions> = {
  currencies: currencyCodes.map((code) => ({ code, name: currencyNames.of(code) ?? code })),
  timeZones: [...new Set([...zones, 'UTC'])].sort(),
};
