import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { toMerged } from 'es-toolkit/object';
import { createEmptyContent } from '@/shared/model/emptyContent';
import type { MediaKind, MediaReference } from '@/shared/model/media';
import { type ServiceContent, serviceContentSchema } from '@/shared/model/serviceContent';
import type { User } from '@/shared/model/user';
import { resolveProcedures } from '@/shared/rules/procedures';
import { listSigners } from '@/shared/rules/signers';
import { buildStatement } from '@/shared/rules/statements';
import { addCalendarDays } from '@/shared/time/calendarDate';
import { getStartOfDay, toInstant, toWallTime } from '@/shared/time/zonedTime';
import { type SampleHome, triesteHome } from './sampleAccounts';
import { createSampleId } from './sampleId';
import { listServiceDefinitions, type ServiceDefinition } from './serviceDefinitions';

interface SampleImage {
  kind: MediaKind;
  reference: MediaReference;
  bytes: Buffer;
}

export interface SampleService {
  id: string;
  home: SampleHome;
  assignee: User;
  recordedAt: string;
  /** Each `remoteKey` equals its media `id`. */
  content: ServiceContent;
  images: SampleImage[];
}

const SIGNATURE_FILE_COUNT = 4;
const PORTRAIT_SIZE = { width: 480, height: 600 };

function loadImage(kind: MediaKind, fileName: string, ownerId: string): SampleImage {
  const bytes = readFileSync(path.join(__dirname, 'images', fileName));
  const id = createSampleId(`${ownerId} ${kind}`);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return { kind, reference: { id, sha256, remoteKey: id }, bytes };
}

function createUnsignedContent(definition: ServiceDefinition, index: number): ServiceContent {
  const { principal, deceased, death, funeral, familyMembers = [] } = definition;
  const content = serviceContentSchema.parse(
    toMerged(createEmptyContent(), {
      principal: { phone: `+39340000010${index}`, ...principal },
      deceased: { citizenship: 'Italiana', ...deceased },
      death: { causeCategory: 'natural', doctor: 'Dott.ssa Elisa Tommasi', ...death },
      funeral,
      familyMembers: familyMembers.map((member) => ({
        ...member,
        id: createSampleId(member.name),
        phone: '',
      })),
    }),
  );
  const procedures = resolveProcedures(content, definition.home.ruleSet);
  const doneProcedures = procedures
    .filter(({ state }) => state === 'todo')
    .slice(0, definition.doneProcedureCount);
  return {
    ...content,
    procedures: procedures.map((procedure) =>
      doneProcedures.includes(procedure)
        ? { ...procedure, state: 'done', isStateSetByUser: true }
        : procedure,
    ),
  };
}

function createSampleService(definition: ServiceDefinition, index: number): SampleService {
  const { home, assignee, recordedAt, portraitFileName, familyMembers = [] } = definition;
  const id = createSampleId(`service ${index}`);
  const content = createUnsignedContent(definition, index);
  const images: SampleImage[] = [];

  for (const [signerIndex, signer] of listSigners(content).entries()) {
    if (familyMembers.some(({ name, hasSigned }) => name === signer.name && !hasSigned)) continue;
    const fileName = `signature-${((index + signerIndex) % SIGNATURE_FILE_COUNT) + 1}.png`;
    const image = loadImage('signature', fileName, `${id} ${signer.id}`);
    images.push(image);
    content.signatures.push({
      ...image.reference,
      ...buildStatement(signer, home.ruleSet, home.ruleSet.language),
      signerType: signer.type,
      signerId: signer.id,
      signedAt: recordedAt,
    });
  }
  if (portraitFileName) {
    const image = loadImage('photo', portraitFileName, id);
    images.push(image);
    content.photo = { ...image.reference, ...PORTRAIT_SIZE };
  }
  return { id, home, assignee, recordedAt, content, images };
}

/** Returns services that were recorded in the last three days and fill the coming week. */
export function createSampleServices(now: Date): SampleService[] {
  const { timeZone } = triesteHome.ruleSet;
  const today = toWallTime(now, timeZone).date;
  return listServiceDefinitions((dayOffset, time) => {
    const date = addCalendarDays(today, dayOffset);
    return toInstant({ date, time }, timeZone) ?? getStartOfDay(date, timeZone).toISOString();
  }).map(createSampleService);
}
