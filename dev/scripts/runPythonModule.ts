import { runCommand } from './commands';
import { createPythonCommand } from './python';
import { runScript, ScriptError } from './script';

runScript(async () => {
  const [moduleName, ...args] = process.argv.slice(2);
  if (!moduleName) throw new ScriptError('Usage: runPythonModule.ts MODULE [ARGUMENT...]');
  await runCommand(createPythonCommand(moduleName, args));
});
