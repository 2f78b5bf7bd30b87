import type { Command } from 'commander';
import { publishRuleSet } from '../../homes/ruleSets';
import type { AdminContext, CreateAction } from '../adminContext';
import { readJsonFile, writeNewFile } from '../files';
import { getHome, homeOption, type HomeOptions } from '../lookups';

async function runExport(
  context: AdminContext,
  filePath: string,
  options: HomeOptions,
): Promise<string[]> {
  const home = await getHome(context, options.home);
  await writeNewFile(filePath, `${JSON.stringify(home.ruleSet, null, 2)}\n`);
  return [`Wrote the rule set of ${home.name} to ${filePath}.`];
}

async function runPublish(
  context: AdminContext,
  filePath: string,
  options: HomeOptions,
): Promise<string[]> {
  const home = await getHome(context, options.home);
  const { rules, procedures } = await publishRuleSet(
    context.database,
    home.id,
    await readJsonFile(filePath),
  );
  return [`Published ${rules.length} rules and ${procedures.length} procedures for ${home.name}.`];
}

export function addRuleCommands(program: Command, createAction: CreateAction): void {
  const rules = program.command('rules').description("export and publish a home's rule set");
  rules
    .command('export <file>')
    .description('write the current rule set to a new JSON file')
    .addOption(homeOption)
    .action(createAction(runExport));
  rules
    .command('publish <file>')
    .description('check a JSON file and make it the rule set')
    .addOption(homeOption)
    .action(createAction(runPublish));
}
