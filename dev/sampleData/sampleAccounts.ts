import type { FuneralHome, Role, User } from '@/shared/model/user';
import { createDefaultRuleSet } from '@/shared/rules/defaults/createDefaultRuleSet';
import type { RuleSet } from '@/shared/rules/ruleSet';
import { createSampleId } from './sampleId';

export interface SampleHome extends FuneralHome {
  ruleSet: RuleSet;
}

export const SAMPLE_PASSWORD = 'cipresso-development';

function createSampleHome(name: string, usualPlaces: RuleSet['usualPlaces']): SampleHome {
  return {
    id: createSampleId(name),
    name,
    ruleSet: { ...createDefaultRuleSet(name), usualPlaces },
  };
}

export const triesteHome = createSampleHome('Onoranze Funebri Adriatica', {
  hospitals: ['Ospedale di Cattinara', 'Ospedale Maggiore', 'RSA San Giusto'],
  churches: ["Sant'Antonio Nuovo", 'San Giusto', 'San Giacomo', 'San Bartolomeo, Barcola'],
  cemeteries: ["Cimitero di Sant'Anna", 'Cimitero di Barcola', 'Cimitero di Opicina'],
  crematoria: ["Crematorio di Sant'Anna"],
  viewingRooms: ['Camere ardenti di via Costalunga', 'Casa funeraria Adriatica'],
});

export const muggiaHome = createSampleHome('Pompe Funebri del Golfo', {
  hospitals: ['Ospedale di Cattinara', 'Casa di riposo di Muggia'],
  churches: ['Duomo di Muggia', 'Santuario di Muggia Vecchia'],
  cemeteries: ['Cimitero di Muggia'],
  crematoria: ['Crematorio di Muggia'],
  viewingRooms: ['Sala del commiato di Muggia'],
});

export const sampleHomes = [triesteHome, muggiaHome];

function createSampleUser(
  displayName: string,
  email: string,
  role: Role,
  homes: SampleHome[],
): User {
  return {
    id: createSampleId(email),
    email,
    displayName,
    role,
    homeIds: homes.map(({ id }) => id),
  };
}

export const sampleUsers = {
  operator: createSampleUser('Giulia Moro', 'operator@cipresso.test', 'operator', [triesteHome]),
  owner: createSampleUser('Paolo Cossutta', 'owner@cipresso.test', 'owner', [triesteHome]),
  multiHome: createSampleUser('Sara Degrassi', 'two-homes@cipresso.test', 'operator', sampleHomes),
};
