import type { SubmitServiceRequest } from '@/shared/contract/services';
import type { Language } from '@/shared/model/primitives';
import type { User } from '@/shared/model/user';

/** The body of a `POST /services`, with who sent it, to which home and when. */
export interface ReceivedSubmission extends SubmitServiceRequest {
  user: User;
  homeId: string;
  /** The language of the messages in a rejection. */
  language: Language;
  receivedAt: Date;
}
