import type { Command } from './admin-commands/command';
import { previewRoster } from './admin-commands/preview-roster';
import { createSchool, inviteAdmin } from './admin-commands/schools';

const USAGE = `Usage: npm run admin -- COMMAND

  create-school --name NAME --timezone ZONE --dismissal TIME [--weekdays DAYS]
      Migrates DATABASE_URL, creates a school and prints its first admin invite.
      ZONE  an IANA time zone, such as America/New_York
      TIME  such as 15:00 or 3:15pm
      DAYS  such as mon-fri (the default), sun-thu or mon,tue,thu,fri

  invite-admin --school NAME_OR_ID
      Prints a new admin invite for a school in DATABASE_URL.

  preview-roster FILE [--as-of YYYY-MM-DD] [--json]
      Counts the people of each school in a roster. It needs no database and writes nothing.
      FILE  a CSV or XLSX file, or a OneRoster export as a zip or a directory`;

const COMMANDS = new Map<string, Command>([
    ['create-school', createSchool],
    ['invite-admin', inviteAdmin],
    ['preview-roster', previewRoster],
]);

async function runCommand([commandName = 'help', ...args]: string[]): Promise<string> {
    if (['help', '--help', '-h'].includes(commandName) || args.includes('--help')) return USAGE;
    const command = COMMANDS.get(commandName);
    if (!command) throw new Error(`Unknown command "${commandName}".\n\n${USAGE}`);
    return command(args);
}

runCommand(process.argv.slice(2)).then(console.log, (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
