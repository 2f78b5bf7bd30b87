import type {
  AshesDestination,
  BurialType,
  CauseCategory,
  Disposition,
  IdDocumentSource,
  IdDocumentType,
  MaritalStatus,
  PlaceType,
  ProcedureState,
  Relationship,
  Sex,
} from '../model/options';
import type { Language } from '../model/primitives';

interface OptionLabels {
  relationship: Record<Relationship, string>;
  maritalStatus: Record<MaritalStatus, string>;
  ashesDestination: Record<AshesDestination, string>;
  burialType: Record<BurialType, string>;
  sex: Record<Sex, string>;
  idDocumentType: Record<IdDocumentType, string>;
  idDocumentSource: Record<IdDocumentSource, string>;
  placeType: Record<PlaceType, string>;
  causeCategory: Record<CauseCategory, string>;
  disposition: Record<Disposition, string>;
  procedureState: Record<ProcedureState, string>;
}

export type OptionGroup = keyof OptionLabels;

const en: OptionLabels = {
  relationship: {
    spouse: 'Spouse',
    civil_partner: 'Civil partner',
    cohabitant: 'Cohabitant',
    child: 'Child',
    parent: 'Parent',
    sibling: 'Sibling',
    grandchild: 'Grandchild',
    nephew_or_niece: 'Nephew/Niece',
    in_law: 'In-law',
    other_relative: 'Other relative',
    guardian: 'Guardian',
    other: 'Other',
  },
  maritalStatus: {
    never_married: 'Never married',
    married: 'Married',
    widowed: 'Widowed',
    divorced: 'Divorced',
    civil_union: 'Civil union',
    surviving_civil_partner: 'Surviving civil partner',
    dissolved_union: 'Dissolved union',
    unknown: 'Unknown',
  },
  ashesDestination: {
    niche: 'Niche',
    interment: 'Interment',
    family_custody: 'Family custody',
    outdoor_scattering: 'Scattering outdoors',
    cemetery_scattering: 'Cemetery scattering',
    communal_repository: 'Communal repository',
    undecided: 'Undecided',
  },
  burialType: {
    earth: 'Earth',
    wall_niche: 'Wall niche',
    family_tomb: 'Family tomb',
    undecided: 'Undecided',
  },
  sex: { M: 'M', F: 'F', X: 'X' },
  idDocumentType: { id_card: 'Identity card', passport: 'Passport', licence: 'Driving licence' },
  idDocumentSource: { scan: 'Scanned', manual: 'Typed' },
  placeType: { home: 'Home', hospital: 'Hospital', other: 'Other' },
  causeCategory: { natural: 'Natural', accident: 'Accident', other: 'Other' },
  disposition: { burial: 'Burial', cremation: 'Cremation' },
  procedureState: { todo: 'To do', done: 'Done', not_needed: 'Not needed' },
};

const it: OptionLabels = {
  relationship: {
    spouse: 'Coniuge',
    civil_partner: "Parte dell'unione civile",
    cohabitant: 'Convivente',
    child: 'Figlio/a',
    parent: 'Genitore',
    sibling: 'Fratello/Sorella',
    grandchild: 'Nipote (di nonno/a)',
    nephew_or_niece: 'Nipote (di zio/a)',
    in_law: 'Affine',
    other_relative: 'Altro parente',
    guardian: 'Tutore',
    other: 'Altro',
  },
  maritalStatus: {
    never_married: 'Celibe/Nubile',
    married: 'Coniugato/a',
    widowed: 'Vedovo/a',
    divorced: 'Divorziato/a',
    civil_union: 'Unito/a civilmente',
    surviving_civil_partner: 'Già unito/a civilmente (decesso)',
    dissolved_union: 'Già unito/a civilmente (scioglimento)',
    unknown: 'Non noto',
  },
  ashesDestination: {
    niche: 'Tumulazione in celletta',
    interment: 'Interramento',
    family_custody: 'Affidamento',
    outdoor_scattering: 'Dispersione in natura',
    cemetery_scattering: 'Dispersione in cimitero',
    communal_repository: 'Cinerario comune',
    undecided: 'Da definire',
  },
  burialType: {
    earth: 'Inumazione',
    wall_niche: 'Tumulazione in loculo',
    family_tomb: 'Tomba di famiglia',
    undecided: 'Da definire',
  },
  sex: { M: 'M', F: 'F', X: 'X' },
  idDocumentType: { id_card: "Carta d'identità", passport: 'Passaporto', licence: 'Patente' },
  idDocumentSource: { scan: 'Scansionato', manual: 'Digitato' },
  placeType: { home: 'Abitazione', hospital: 'Ospedale / RSA', other: 'Altro' },
  causeCategory: { natural: 'Naturale', accident: 'Incidente', other: 'Altro' },
  disposition: { burial: 'Sepoltura', cremation: 'Cremazione' },
  procedureState: { todo: 'Da fare', done: 'Fatto', not_needed: 'Non necessario' },
};

/** Shared so that the form, the statements and the printed documents use the same words. */
export const optionLabels: Record<Language, OptionLabels> = { en, it };
