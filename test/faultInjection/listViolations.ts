import { isEqual, sumBy } from 'es-toolkit';
import { fieldPaths, getFieldValue } from '@/shared/model/fields';
import {
  formatFullName,
  listMediaReferences,
  type ServiceContent,
} from '@/shared/model/serviceContent';
import { listAuditEntries } from '../support/server/storedRows';
import { listOfficeMedia, listOfficeVersions } from '../support/sync/officeRecords';
import { changeFields, containsPersonalData } from '../support/sync/recordedService';
import type { RunContext, TrackedService } from './runContext';

export const violationNames = ['lost', 'duplicated', 'stuck', 'not wiped'] as const;
export type ViolationName = (typeof violationNames)[number];

/** Leaves out remote keys, which only the office's version has. */
function summarizeContent(content: ServiceContent) {
  return {
    values: fieldPaths.map((path) => getFieldValue(content, path)),
    familyMembers: content.familyMembers,
    mediaIds: listMediaReferences(content).map(({ reference }) => reference.id),
  };
}

/** Compares PostgreSQL and the phone with what was done. Returns one name for each violation. */
export async function listViolations(
  { server, homeId, phone }: RunContext,
  services: TrackedService[],
): Promise<ViolationName[]> {
  const allVersions = await listOfficeVersions(server, homeId);
  const officeMedia = await listOfficeMedia(server, homeId);
  const deviceBytes = phone.device.sqlDriver.readDecryptedBytes();
  const violations: ViolationName[] = [];

  for (const { localId, recording, officeFields, sendCount } of services) {
    const deceasedName = formatFullName(recording.content.deceased);
    const versions = allVersions.filter((version) => version.deceasedName === deceasedName);
    const latestContent = versions.at(-1)?.content;
    const expectedContent = changeFields(recording, officeFields).content;
    const hasContent =
      latestContent && isEqual(summarizeContent(latestContent), summarizeContent(expectedContent));
    const hasImages = recording.media.every(({ bytes }) =>
      officeMedia.some((image) => image.serviceId && image.bytes.equals(bytes)),
    );

    if (!hasContent || !hasImages) violations.push('lost');
    if (versions.filter(({ authorId }) => authorId).length > sendCount) {
      violations.push('duplicated');
    }
    if ((await phone.getStatus(localId)) !== 'sent') violations.push('stuck');
    else if (containsPersonalData(deviceBytes, recording)) violations.push('not wiped');
  }

  const loggedOpenCount = (await listAuditEntries(server, homeId)).filter(
    ({ action, deviceEntryId }) => action === 'open' && deviceEntryId,
  ).length;
  const openCount = sumBy(services, (service) => service.openCount);
  if (loggedOpenCount < openCount) violations.push('lost');
  if (loggedOpenCount > openCount) violations.push('duplicated');
  return violations;
}
