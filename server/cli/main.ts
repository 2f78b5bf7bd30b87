import { runAdmin } from './runAdmin';

void runAdmin(process.argv.slice(2), process).then((exitCode) => {
  process.exitCode = exitCode;
});
