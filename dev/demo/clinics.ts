import type { Money } from '@pontiva/domain/money';

export interface DemoClinic {
  clinicName: string;
  dentist: string;
  address: string;
  /** It pays once a month, for the invoices that are at least this many days old. */
  paysAfter?: number;
  preferences?: string;
  creditLimit?: Money;
  discountPercent?: number;
  termsDays?: number;
}

/** The clinic of the dentist's login. */
export const riverside: DemoClinic = {
  clinicName: 'Riverside Dental',
  dentist: 'Dr Robin Diaz',
  address: '18 Ferry Lane',
  paysAfter: 21,
  creditLimit: '30000.00',
  preferences: 'Light contacts. No stain in the fissures.',
};

export const oakStreet: DemoClinic = {
  clinicName: 'Oak Street Clinic',
  dentist: 'Dr Hannah Weiss',
  address: '204 Oak Street',
  discountPercent: 5,
  preferences: 'Implant crowns screw-retained wherever the angle allows.',
};

export const northgate: DemoClinic = {
  clinicName: 'Northgate Smiles',
  dentist: 'Dr Omar Farouk',
  address: '7 Northgate Parade',
  termsDays: 45,
};

export const parkAvenue: DemoClinic = {
  clinicName: 'Park Avenue Dentistry',
  dentist: 'Dr Grace Lin',
  address: '91 Park Avenue',
};

export const eastfield: DemoClinic = {
  clinicName: 'Eastfield Dental Surgery',
  dentist: 'Dr Karl Brandt',
  address: '8 Eastfield Road',
  paysAfter: 140,
  creditLimit: '2500.00',
};

/** The busiest first. */
export const demoClinics: DemoClinic[] = [
  riverside,
  oakStreet,
  northgate,
  {
    clinicName: 'Lakeside Family Dental',
    dentist: 'Dr Peter Novak',
    address: '3 Boathouse Road',
    paysAfter: 60,
    creditLimit: '6000.00',
  },
  parkAvenue,
  { clinicName: 'Cedar Implant Centre', dentist: 'Dr Inês Carvalho', address: '55 Cedar Way' },
  { clinicName: 'Old Town Dental', dentist: 'Dr James Whitfield', address: '12 Guild Square' },
  {
    clinicName: 'Hillcrest Dental Care',
    dentist: 'Dr Amara Eze',
    address: '140 Hillcrest Drive',
    paysAfter: 30,
    preferences: 'Deliver before noon. Closed on Wednesdays.',
  },
  { clinicName: 'Marina Dental Studio', dentist: 'Dr Sofia Marín', address: '2 Marina Walk' },
  { clinicName: 'Station Road Practice', dentist: 'Dr Erik Lund', address: '66 Station Road' },
  { clinicName: 'Willow Dental', dentist: 'Dr Mei Tanaka', address: '29 Willow Close' },
  eastfield,
];
