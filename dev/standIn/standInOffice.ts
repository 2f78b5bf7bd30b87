import { randomUUID } from 'node:crypto';
import type { AccessLogEntry } from '@/shared/contract/accessLog';
import type { OfficeCopy, Receipt, Submission } from '@/shared/contract/services';
import type { MediaKind } from '@/shared/model/media';
import type { ServiceContent } from '@/shared/model/serviceContent';
import type { User } from '@/shared/model/user';
import type { RuleSet } from '@/shared/rules/ruleSet';
import { keepSignaturesCurrent } from '@/shared/rules/signers';
import { sampleHomes, sampleUsers, triesteHome } from '../sampleData/sampleAccounts';
import { createSampleServices } from '../sampleData/sampleServices';

export interface StandInOptions {
  getNow?: () => Date;
  /** Replaces the rule set of every sample home. */
  ruleSet?: RuleSet;
  /** Replaces the sample week. */
  services?: OfficeCopy[];
  /** The holder of the token pair until another sample user signs in. */
  user?: User;
}

/** What the stand-in server remembers. A test may read and change all of it. */
export class StandInOffice {
  readonly getNow: () => Date;
  ruleSet: RuleSet | undefined;
  user: User;
  /** By `remoteId`. */
  readonly services = new Map<string, OfficeCopy>();
  /** By media `id`, which is also the `remoteKey`. */
  readonly media = new Map<string, { kind: MediaKind; bytes: Buffer }>();
  /** By entry `id`. */
  readonly accessLog = new Map<string, AccessLogEntry>();
  /** By `submissionId`. */
  readonly receipts = new Map<string, Receipt>();
  private readonly localIdsByRemoteId = new Map<string, string>();

  constructor({ getNow = () => new Date(), ruleSet, services, user }: StandInOptions) {
    this.getNow = getNow;
    this.ruleSet = ruleSet;
    this.user = user ?? sampleUsers.operator;
    if (services) for (const service of services) this.services.set(service.remoteId, service);
    else this.addSampleServices();
  }

  getRuleSet(homeId: string): RuleSet {
    return this.ruleSet ?? (sampleHomes.find(({ id }) => id === homeId) ?? triesteHome).ruleSet;
  }

  addService(content: ServiceContent, overrides: Partial<OfficeCopy> = {}): OfficeCopy {
    const now = this.getNow();
    const service: OfficeCopy = {
      remoteId: randomUUID(),
      homeId: triesteHome.id,
      reference: `${now.getUTCFullYear()}-${String(this.services.size + 1).padStart(4, '0')}`,
      version: 1,
      updatedAt: now.toISOString(),
      content,
      ...overrides,
    };
    this.services.set(service.remoteId, service);
    return service;
  }

  /** Changes a service as office staff would, which raises its version. */
  updateService(remoteId: string, update: (content: ServiceContent) => ServiceContent): OfficeCopy {
    const service = this.services.get(remoteId);
    if (!service) throw new Error(`Unknown service: remoteId=${remoteId}`);
    return this.addVersion(
      service,
      keepSignaturesCurrent(service.content, update(service.content)),
    );
  }

  /** Returns the service that `submission` edits, or that its `localId` has already created. */
  findTargetService({ remoteId, localId }: Submission): OfficeCopy | undefined {
    if (remoteId !== null) return this.services.get(remoteId);
    return [...this.services.values()].find((service) => this.getLocalId(service) === localId);
  }

  /** A service that no submission created has its `remoteId` as its `localId`. */
  getLocalId({ remoteId }: OfficeCopy): string {
    return this.localIdsByRemoteId.get(remoteId) ?? remoteId;
  }

  acceptSubmission(homeId: string, submission: Submission): Receipt {
    const { submissionId, localId, content } = submission;
    const target = this.findTargetService(submission);
    const { remoteId, reference, version, updatedAt } = target
      ? this.addVersion(target, content)
      : this.addService(content, { homeId });
    const receipt = { submissionId, remoteId, reference, version, receivedAt: updatedAt };
    if (!target) this.localIdsByRemoteId.set(remoteId, localId);
    this.receipts.set(submissionId, receipt);
    return receipt;
  }

  storeAccessLog(entries: AccessLogEntry[]): void {
    for (const entry of entries) this.accessLog.set(entry.id, entry);
  }

  private addVersion(service: OfficeCopy, content: ServiceContent): OfficeCopy {
    const { remoteId, homeId, reference, version } = service;
    return this.addService(content, { remoteId, homeId, reference, version: version + 1 });
  }

  private addSampleServices(): void {
    for (const { id, home, recordedAt, content, images } of createSampleServices(this.getNow())) {
      this.addService(content, { remoteId: id, homeId: home.id, updatedAt: recordedAt });
      for (const image of images) this.media.set(image.reference.id, image);
    }
  }
}
