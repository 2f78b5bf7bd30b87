import type { FamilyMember, ServiceContent } from '@/shared/model/serviceContent';
import type { User } from '@/shared/model/user';
import { muggiaHome, type SampleHome, sampleUsers, triesteHome } from './sampleAccounts';
import { createPerson } from './samplePerson';

export interface ServiceDefinition {
  home: SampleHome;
  assignee: User;
  recordedAt: string;
  principal: Partial<ServiceContent['principal']>;
  deceased: Partial<ServiceContent['deceased']>;
  death: Partial<ServiceContent['death']>;
  funeral: Partial<ServiceContent['funeral']>;
  familyMembers?: (Omit<FamilyMember, 'id' | 'phone'> & { hasSigned: boolean })[];
  portraitFileName?: string;
  doneProcedureCount: number;
}

/** Returns the instant at `time` (`HH:mm`) on the day `dayOffset` days from today. */
type GetInstant = (dayOffset: number, time: string) => string;

/** One fictional week, in the order in which it was recorded. */
export function listServiceDefinitions(getInstant: GetInstant): ServiceDefinition[] {
  return [
    {
      home: triesteHome,
      assignee: sampleUsers.operator,
      recordedAt: getInstant(-3, '09:40'),
      principal: {
        ...createPerson('Silvana', 'Godina', 'F', '1944-09-21', 'Trieste'),
        relationship: 'spouse',
        address: 'Via Rossetti 41, Trieste',
      },
      deceased: {
        ...createPerson('Aldo', 'Marchetti', 'M', '1939-02-17', 'Trieste'),
        residence: 'Via Rossetti 41, Trieste',
        maritalStatus: 'married',
        spouseName: 'Silvana Godina',
      },
      death: { dateTime: getInstant(-3, '05:20'), placeType: 'home', place: 'Via Rossetti 41' },
      funeral: {
        dateTime: getInstant(0, '10:30'),
        ceremonyPlace: "Sant'Antonio Nuovo",
        disposition: 'burial',
        cemetery: "Cimitero di Sant'Anna",
        burialType: 'family_tomb',
        transferDateTime: getInstant(-2, '09:00'),
        transferDestination: 'Casa funeraria Adriatica',
      },
      familyMembers: [
        {
          name: 'Chiara Marchetti',
          relationship: 'child',
          isNearestRelative: false,
          hasSigned: true,
        },
      ],
      portraitFileName: 'portrait-man.jpg',
      doneProcedureCount: 11,
    },
    {
      home: triesteHome,
      assignee: sampleUsers.operator,
      recordedAt: getInstant(-2, '16:10'),
      principal: {
        ...createPerson('Francesca', 'Ursini', 'F', '1971-04-08', 'Trieste'),
        relationship: 'child',
        email: 'francesca.ursini@posta.test',
        address: 'Via San Michele 18, Trieste',
        isNearestRelative: true,
      },
      deceased: {
        ...createPerson('Lucia', 'De Santis', 'F', '1942-12-13', 'Bari'),
        residence: 'Via dei Capitelli 5, Trieste',
        maritalStatus: 'widowed',
        spouseName: 'Bruno Ursini',
      },
      death: {
        dateTime: getInstant(-2, '11:05'),
        placeType: 'hospital',
        place: 'Ospedale Maggiore',
      },
      funeral: {
        dateTime: getInstant(1, '09:00'),
        ceremonyPlace: 'San Giusto',
        disposition: 'cremation',
        cemetery: "Cimitero di Sant'Anna",
        crematorium: "Crematorio di Sant'Anna",
        ashesDestination: 'niche',
        transferDateTime: getInstant(0, '15:00'),
        transferDestination: 'Casa funeraria Adriatica',
      },
      familyMembers: [
        { name: 'Nicolò Ursini', relationship: 'child', isNearestRelative: true, hasSigned: true },
        { name: 'Marta Ursini', relationship: 'child', isNearestRelative: true, hasSigned: false },
      ],
      portraitFileName: 'portrait-woman.jpg',
      doneProcedureCount: 8,
    },
    {
      home: triesteHome,
      assignee: sampleUsers.operator,
      recordedAt: getInstant(-1, '10:25'),
      principal: {
        ...createPerson('Stefano', 'Vidali', 'M', '1966-06-30', 'Trieste'),
        relationship: 'child',
        address: 'Viale Miramare 63, Trieste',
      },
      deceased: {
        ...createPerson('Ettore', 'Vidali', 'M', '1934-10-02', 'Gorizia'),
        residence: 'Via Carducci 12, Trieste',
        maritalStatus: 'divorced',
      },
      death: { dateTime: getInstant(-1, '06:45'), placeType: 'home', place: 'Via Carducci 12' },
      funeral: {
        dateTime: getInstant(3, '10:00'),
        ceremonyPlace: 'San Giacomo',
        disposition: 'burial',
        cemetery: "Cimitero di Sant'Anna",
        burialType: 'earth',
        transferDateTime: getInstant(1, '11:15'),
        transferDestination: 'Camere ardenti di via Costalunga',
      },
      doneProcedureCount: 3,
    },
    {
      home: triesteHome,
      assignee: sampleUsers.multiHome,
      recordedAt: getInstant(-1, '14:50'),
      principal: {
        ...createPerson('Irene', "D'Este", 'F', '1959-01-25', 'Venezia'),
        relationship: 'sibling',
        address: 'Strada del Friuli 102, Trieste',
      },
      deceased: {
        ...createPerson('Nerina', "D'Este", 'F', '1951-08-19', 'Venezia'),
        residence: 'Via del Boveto 9, Trieste',
        maritalStatus: 'never_married',
      },
      death: { dateTime: getInstant(-1, '02:30'), placeType: 'hospital', place: 'RSA San Giusto' },
      funeral: {
        dateTime: getInstant(5, '11:00'),
        ceremonyPlace: 'San Bartolomeo, Barcola',
        disposition: 'burial',
        cemetery: 'Cimitero di Barcola',
        burialType: 'wall_niche',
      },
      doneProcedureCount: 2,
    },
    {
      home: triesteHome,
      assignee: sampleUsers.operator,
      recordedAt: getInstant(-1, '21:15'),
      principal: {
        ...createPerson('Marina', 'Pertot', 'F', '1963-03-11', 'Trieste'),
        relationship: 'spouse',
        address: 'Via di Prosecco 27, Trieste',
        isNearestRelative: true,
      },
      deceased: {
        ...createPerson('Dario', 'Furlan', 'M', '1958-11-05', 'Udine'),
        residence: 'Via di Prosecco 27, Trieste',
        maritalStatus: 'married',
        spouseName: 'Marina Pertot',
      },
      death: {
        dateTime: getInstant(-1, '12:10'),
        placeType: 'other',
        place: 'Strada Costiera, Trieste',
        causeCategory: 'accident',
        doctor: '',
      },
      funeral: { disposition: 'cremation', ashesDestination: 'undecided' },
      doneProcedureCount: 0,
    },
    {
      home: muggiaHome,
      assignee: sampleUsers.multiHome,
      recordedAt: getInstant(-1, '17:30'),
      principal: {
        ...createPerson('Luca', 'Frausin', 'M', '1975-07-14', 'Trieste'),
        relationship: 'grandchild',
        address: 'Via Roma 22, Muggia',
      },
      deceased: {
        ...createPerson('Ondina', 'Apostoli', 'F', '1928-05-03', 'Muggia'),
        residence: 'Calle Pancera 4, Muggia',
        maritalStatus: 'widowed',
        spouseName: 'Italo Frausin',
      },
      death: { dateTime: getInstant(-1, '13:00'), placeType: 'home', place: 'Calle Pancera 4' },
      funeral: {
        dateTime: getInstant(2, '11:30'),
        ceremonyPlace: 'Duomo di Muggia',
        disposition: 'burial',
        cemetery: 'Cimitero di Muggia',
        burialType: 'family_tomb',
        transferDateTime: getInstant(0, '17:00'),
        transferDestination: 'Sala del commiato di Muggia',
      },
      doneProcedureCount: 4,
    },
  ];
}
