import type { AppDependencies } from '@/device/appDependencies';
import { toHex } from '@/lib/toHex';
import type { Signature } from '@/shared/model/signature';
import type { Signer } from '@/shared/rules/signers';

interface SignatureInput {
  signer: Signer;
  /** The statement that was on the pad. */
  statement: Pick<Signature, 'statement' | 'language' | 'facts'>;
  pngBytes: Uint8Array;
}

export async function createSignature(
  { signer, statement, pngBytes }: SignatureInput,
  { clock, cryptography }: Pick<AppDependencies, 'clock' | 'cryptography'>,
): Promise<Signature> {
  return {
    id: cryptography.createUuid(),
    sha256: toHex(await cryptography.computeSha256(pngBytes)),
    remoteKey: null,
    signerType: signer.type,
    signerId: signer.id,
    signedAt: clock.now().toISOString(),
    ...statement,
  };
}
