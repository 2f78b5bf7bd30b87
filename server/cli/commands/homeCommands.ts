import type { Command } from 'commander';
import { foldText } from '@/shared/text/searchText';
import { createHome } from '../../homes/homes';
import { InvalidInputError } from '../../invalidInput';
import type { AdminContext, CreateAction } from '../adminContext';
import { listHomes } from '../lookups';
import { formatTable } from '../terminalOutput';

async function runCreate(context: AdminContext, typedName: string): Promise<string[]> {
  const homes = await listHomes(context);
  const existingHome = homes.find(({ name }) => foldText(name) === foldText(typedName));
  if (existingHome) throw new InvalidInputError(`Home already exists: name=${existingHome.name}`);
  const { name } = await createHome(context.database, typedName);
  return [`Created ${name}, with the default rule set.`];
}

async function runList(context: AdminContext): Promise<string[]> {
  const homes = await listHomes(context);
  return formatTable([
    ['NAME', 'LANGUAGE', 'TIME ZONE', 'ID'],
    ...homes.map(({ id, name, ruleSet }) => [name, ruleSet.language, ruleSet.timeZone, id]),
  ]);
}

export function addHomeCommands(program: Command, createAction: CreateAction): void {
  const home = program.command('home').description('create and list funeral homes');
  home
    .command('create')
    .description('create a funeral home with the default rule set')
    .argument('<name>', 'the name, in quotes')
    .action(createAction(runCreate));
  home.command('list').description('list the funeral homes').action(createAction(runList));
}
