import type { Condition, ProcedureDefinition, ProcedureGroup } from '../ruleSet';

type FieldTest = Condition['tests'][number];

const inHospital: FieldTest = { field: 'death.placeType', values: ['hospital'] };
const outsideHospital: FieldTest = { field: 'death.placeType', values: ['home', 'other'] };
const naturalCause: FieldTest = { field: 'death.causeCategory', values: ['natural'] };
const unnaturalCause: FieldTest = { field: 'death.causeCategory', values: ['accident', 'other'] };

function matchAll(...tests: FieldTest[]): Condition {
  return { match: 'all', tests };
}

const burial = matchAll({ field: 'funeral.disposition', values: ['burial'] });
const cremation = matchAll({ field: 'funeral.disposition', values: ['cremation'] });

type ProcedureRow = [code: string, en: string, it: string, when?: Condition];

function defineGroup(group: ProcedureGroup, rows: ProcedureRow[]): ProcedureDefinition[] {
  return rows.map(([code, en, it, when]) => ({
    code,
    group,
    label: { en, it },
    ...(when && { when }),
  }));
}

export const defaultProcedures: ProcedureDefinition[] = [
  ...defineGroup('permits', [
    ['istat_form', 'Cause-of-death form', 'Scheda ISTAT'],
    ['necroscopy_certificate', 'Death verification certificate', 'Certificato necroscopico'],
    [
      'death_declaration',
      'Death declaration',
      'Denuncia di morte',
      matchAll(outsideHospital, naturalCause),
    ],
    ['facility_notice', "Facility's death notification", 'Avviso di morte', matchAll(inHospital)],
    [
      'prosecutor_clearance',
      "Prosecutor's clearance",
      'Nulla osta della Procura',
      matchAll(unnaturalCause),
    ],
    ['burial_permit', 'Burial permit', 'Autorizzazione alla sepoltura', burial],
    ['grave_assignment', 'Grave assignment', 'Assegnazione fossa o loculo', burial],
    ['cremation_wish', 'Cremation wish', 'Volontà di cremazione', cremation],
    [
      'cremation_certificate',
      'Cremation medical certificate',
      'Certificato medico per cremazione',
      cremation,
    ],
    ['cremation_permit', 'Cremation permit', 'Autorizzazione alla cremazione', cremation],
    ['ashes_destination', 'Ashes paperwork', 'Pratica destinazione ceneri', cremation],
  ]),
  ...defineGroup('notices', [
    ['ceremony_booking', 'Ceremony booking', 'Accordi per la cerimonia'],
    ['cemetery_notice', 'Notify cemetery', 'Avviso al cimitero', burial],
    ['crematorium_booking', 'Crematorium booking', 'Prenotazione crematorio', cremation],
    ['death_notice', 'Death notices', 'Manifesti e necrologi'],
  ]),
  ...defineGroup('transport', [
    [
      'body_transfer',
      'Body transfer certificate',
      'Certificato trasporto salma',
      matchAll({ field: 'funeral.transferDateTime' }),
    ],
    [
      'mortuary_release',
      'Mortuary release',
      'Ritiro dalla camera mortuaria',
      { match: 'any', tests: [inHospital, unnaturalCause] },
    ],
    ['transport_permit', 'Transport permit', 'Autorizzazione al trasporto'],
    ['coffin_sealing', 'Coffin sealing record', 'Verbale chiusura feretro'],
    ['hearse_bearers', 'Hearse and bearers', 'Autofunebre e necrofori'],
  ]),
];
