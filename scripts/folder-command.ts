import { resolve } from 'node:path';

/** Runs a command whose one argument is a folder. A failure is one line, not a stack trace. */
export function runOnFolder(usage: string, command: (folder: string) => void): void {
  const [folder, ...extra] = process.argv.slice(2);
  if (!folder || folder.startsWith('-') || extra.length > 0) {
    console.log(`Usage: ${usage}`);
    process.exitCode = folder === '--help' || folder === '-h' ? 0 : 2;
    return;
  }
  try {
    // npm runs scripts from the project's root, and keeps the user's own folder in INIT_CWD.
    command(resolve(process.env.INIT_CWD ?? '.', folder));
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
