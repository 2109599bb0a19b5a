import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createInterface, type Interface } from 'node:readline/promises';
import { OperatorError } from '#server/operator-error.ts';
import { findSecret, newSecret } from '#server/secret.ts';
import { readSettings, type SettingName } from '#server/settings.ts';
import { ENV_FILE } from './env-file.ts';

const QUESTIONS = [
  ['url', 'PUBLIC_URL', 'The address that members will open', 'https://town.example.org'],
  ['town', 'TOWN_NAME', 'The name of your town or club', 'Nantes'],
  ['smtp', 'SMTP_URL', 'Your mail server', 'smtp://user:password@mail.example.org:587'],
  ['from', 'MAIL_FROM', 'The sender of sign-in codes', 'hello@example.org'],
  ['operator', 'OPERATOR_NAME', 'Who runs this server, for the legal pages', 'Friends of Nantes'],
  ['contact', 'OPERATOR_EMAIL', 'Their e-mail address', 'contact@example.org'],
] as const;

type Answers = Partial<Record<(typeof QUESTIONS)[number][0], string>>;

async function ask(terminal: Interface, name: SettingName, question: string): Promise<string> {
  const typed = await terminal.question(`${question}\n> `).catch(() => {
    throw new OperatorError('\nStopped. Nothing was written.');
  });
  const answer = typed.trim();
  try {
    readSettings({ [name]: answer });
    return answer;
  } catch (error) {
    console.log((error as OperatorError).message);
    return ask(terminal, name, question);
  }
}

function line(name: SettingName, value: string) {
  const quote = ["'", '"'].find((mark) => !value.includes(mark));
  if (!quote || /[\r\n]/.test(value)) {
    throw new OperatorError(`${name} must be one line, with at most one kind of quote.`);
  }
  return /^[\w:/@.%-]*$/.test(value) ? `${name}=${value}` : `${name}=${quote}${value}${quote}`;
}

/** A town that has run before keeps the secret that it made for itself. */
const townSecret = () => findSecret(readSettings(process.env)) ?? newSecret();

export async function init(given: Answers) {
  if (existsSync(ENV_FILE)) {
    throw new OperatorError(`${ENV_FILE} exists already and was left as it is. Edit it instead.`);
  }
  using terminal = process.stdin.isTTY ? createInterface(process.stdin, process.stdout) : null;
  if (terminal)
    console.log(`Press Enter to skip a question. You can answer it later in ${ENV_FILE}.\n`);

  const sections: string[] = [];
  const skipped: string[] = [];
  for (const [option, name, meaning, example] of QUESTIONS) {
    const question = `${meaning}, such as ${example}`;
    const value =
      given[option] ??
      process.env[name] ??
      (terminal && (await ask(terminal, name, question))) ??
      '';
    // Caddy reads this file too, and after a final slash it would serve that one path.
    const { PUBLIC_URL: origin } = readSettings({ [name]: value });
    if (!value) skipped.push(name);
    sections.push(`# ${question}\n${line(name, origin ?? value)}`);
  }
  sections.push(
    '# The reverse proxy that adds HTTPS. Only it may say which address a request came from.\nTRUST_PROXY=loopback',
    '# The server keeps a week of daily backups here.\nBACKUP_DIR=backups',
    `# The town opens only with this. "proximity rekey" changes it.\n${line('SECRET', townSecret())}`,
    `# The bearer token that opens /metrics.\nMETRICS_TOKEN=${newSecret()}`,
  );
  await writeFile(ENV_FILE, `${sections.join('\n\n')}\n`, { mode: 0o600, flag: 'wx' });

  console.log(`Wrote ${ENV_FILE}. It holds secrets: keep a copy somewhere safe.`);
  if (skipped.length > 0) console.log(`Still to fill in: ${skipped.join(', ')}.`);
  console.log('Next: "proximity doctor", then "proximity serve".');
}
