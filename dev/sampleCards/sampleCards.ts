import type { DocumentData } from './documentData';
import { createIdCardLines } from './idCardLines';

// Both people are fictional.

export const principalCardData: DocumentData = {
  lastName: 'FERRANTE',
  firstName: 'MARCO',
  sex: 'M',
  birthDate: '1962-07-02',
  birthPlace: 'TRIESTE',
  birthProvince: 'TS',
  taxCode: 'FRRMRC62L02L424N',
  address: 'VIA DEL MONTE, N. 7 TRIESTE (TS)',
  documentNumber: 'CA20417MF',
  issuer: 'TRIESTE',
  issueDate: '2024-05-16',
  expiryDate: '2033-07-02',
};

export const deceasedCardData: DocumentData = {
  lastName: 'BELLINI',
  firstName: 'ROSA',
  sex: 'F',
  birthDate: '1931-03-14',
  birthPlace: 'POLA',
  birthProvince: '',
  taxCode: 'BLLRSO31C54G778E',
  address: 'VIA DEL MONTE, N. 7 TRIESTE (TS)',
  documentNumber: 'CA73095RB',
  issuer: 'TRIESTE',
  issueDate: '2023-10-09',
  expiryDate: '2033-03-14',
};

export const principalIdCard = createIdCardLines(principalCardData);
export const deceasedIdCard = createIdCardLines(deceasedCardData);
