import { afterAll, beforeAll, expect, it } from 'vitest';
import { createAppDriver } from '../support/browser/appDriver';
import {
  exportPreview,
  type PreviewStack,
  startPreviewStack,
} from '../support/browser/previewStack';
import { computeSha256 } from '../support/fixtures/serviceFixtures';

const EXPORT_TIMEOUT_MS = 600_000;
const VISIT_TIMEOUT_MS = 240_000;

let stack: PreviewStack;

beforeAll(async () => {
  await exportPreview();
  stack = await startPreviewStack();
}, EXPORT_TIMEOUT_MS);

afterAll(() => stack?.close());

it(
  'delivers a service recorded offline to PostgreSQL, across a reload',
  { timeout: VISIT_TIMEOUT_MS },
  async () => {
    const page = await stack.openDevice();
    const app = createAppDriver(page);
    await app.signIn();
    await app.openTab('services');
    await page.context().setOffline(true);

    await app.pressButton('New service');
    await app.typeFields({
      'principal.firstName': 'Marco',
      'principal.lastName': 'Ferrante',
      'principal.taxCode': 'frr mrc 62l02 l424n',
      'principal.phone': '340 000 0001',
    });
    await app.chooseSuggestion('Relationship', 'Child');
    await app.pressButton('Next');
    await app.typeFields({ 'deceased.firstName': 'Rosa', 'deceased.lastName': 'Bellini' });
    await app.waitForText(/^Saved$/);

    await page.goto('/');
    await app.pressButton(/Continue draft/);
    await app.typeFields({ 'deceased.taxCode': 'BLLRSO31C54G778E' });
    await app.pressButton('Next');
    await app.chooseSuggestion('Date of death', 'Yesterday');
    await app.typeText('Time of death', '22.40');
    await app.chooseSegment('death.placeType', 'Home');
    await app.pressButton('Next');
    await app.chooseSegment('funeral.disposition', 'Burial');
    await app.pressButton('Next');
    await app.waitForText('Burial permit');
    await app.pressButton('Next');
    await app.signAs('Marco Ferrante');
    await app.pressButton('Send');
    await app.getControl('button', /^Rosa Bellini.*To send/).waitFor();

    await page.context().setOffline(false);
    await app.getControl('button', /^Rosa Bellini.*Sent/).waitFor();

    const rows = await stack.database
      .selectFrom('services')
      .innerJoin('serviceVersions', 'serviceVersions.serviceId', 'services.id')
      .innerJoin('media', 'media.serviceId', 'services.id')
      .select(['content', 'bytes'])
      .where('deceasedName', '=', 'Rosa Bellini')
      .execute();
    expect(rows).toHaveLength(1);
    const { content, bytes } = rows[0]!;
    expect(bytes.toString('latin1', 1, 4)).toBe('PNG');
    expect(content).toMatchObject({
      principal: { lastName: 'Ferrante', taxCode: 'FRRMRC62L02L424N', phone: '3400000001' },
      deceased: { sex: 'F', birthDate: '1931-03-14', birthPlace: 'Pola' },
      signatures: [{ signerType: 'principal', sha256: computeSha256(bytes) }],
    });
  },
);
