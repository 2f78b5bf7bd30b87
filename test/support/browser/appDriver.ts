import { escapeRegExp } from 'es-toolkit/string';
import type { Locator, Page } from 'playwright-core';
import { createI18n } from '@/i18n/createI18n';
import type { FieldPath } from '@/shared/model/fields';
import type { Language } from '@/shared/model/primitives';
import type { WizardStep } from '@/shared/model/steps';
import { SAMPLE_PASSWORD, sampleUsers } from '../../../dev/sampleData/sampleAccounts';

type Role = Parameters<Page['getByRole']>[0];

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Operates the preview through accessible names, and counts every tap and keystroke. */
export function createAppDriver(page: Page, language: Language = 'en') {
  const { t } = createI18n(language);
  let inputCount = 0;

  const getControl = (role: Role, name: string | RegExp, scope: Page | Locator = page) =>
    scope.getByRole(role, { name, exact: true }).last();
  const getByLabel = (label: string) => page.getByLabel(label, { exact: true }).last();
  const getTab = (name: string) => getControl('tab', new RegExp(`^${escapeRegExp(name)}(,|$)`));

  async function tapControl(control: Locator) {
    inputCount += 1;
    await control.click();
  }

  const pressButton = (name: string | RegExp) => tapControl(getControl('button', name));

  async function typeText(label: string, text: string) {
    await tapControl(getByLabel(label));
    inputCount += text.length;
    await getByLabel(label).fill(text);
  }

  async function drawSignature() {
    const canvas = page.getByLabel(/^(Signature area|Spazio per la firma)$/);
    await canvas.hover();
    const { x, y, width, height } = (await canvas.boundingBox())!;
    const moveAlongStroke = (angle: number) =>
      page.mouse.move(
        x + width / 2 - 100 + angle * 6 + Math.sin(angle) * 14,
        y + height / 2 + Math.cos(angle) * (34 - angle * 0.8),
      );
    await moveAlongStroke(0);
    await page.mouse.down();
    for (let angle = 0; angle < 33; angle += 0.6) await moveAlongStroke(angle);
    await page.mouse.up();
    inputCount += 1;
  }

  return {
    page,
    language,
    t,
    getControl,
    pressButton,
    waitForButton: (name: string | RegExp) => getControl('button', name).waitFor(),
    typeText,
    drawSignature,
    getInputCount: () => inputCount,
    waitForText: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    openTab: (tab: 'index' | 'services' | 'queue' | 'settings') =>
      tapControl(getTab(t(`shell.tabs.${tab}`))),
    openStep: (step: WizardStep) => tapControl(getTab(t(`steps.${step}`))),
    chooseSegment: (path: FieldPath, option: string) =>
      tapControl(getControl('radio', option, getByLabel(t(`fields.${path}`)))),
    chooseSuggestion: (fieldLabel: string, suggestion: string | RegExp) =>
      tapControl(
        getControl(
          'button',
          suggestion,
          getByLabel(t('wizard.suggestions', { field: fieldLabel })),
        ),
      ),

    /** A picker takes one tap to open and one to choose. */
    async selectOption(path: FieldPath, value: string) {
      inputCount += 2;
      await getControl('combobox', t(`fields.${path}`)).selectOption(value);
    },

    async typeFields(textsByPath: Partial<Record<FieldPath, string>>) {
      for (const [path, text] of Object.entries(textsByPath)) {
        await typeText(t(`fields.${path as FieldPath}`), text);
      }
    },

    async signIn({ email } = sampleUsers.operator, password = SAMPLE_PASSWORD) {
      await typeText(t('signIn.email'), email);
      await typeText(t('signIn.password'), password);
      await pressButton(t('signIn.submit'));
    },

    async scanBothSides() {
      await pressButton(t('scanner.scanId'));
      await pressButton(t('camera.takePhoto'));
      await page.getByText(t('scanner.back.title')).waitFor();
      await pressButton(t('camera.takePhoto'));
      await pressButton(t('common.confirm'));
    },

    async signAs(name: string) {
      await pressButton(t('summary.signatures.signAs', { name }));
      await drawSignature();
      await pressButton(t('common.confirm'));
    },
  };
}
