import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { STATE_DIRECTORY } from './environment';

const MAIL_DIRECTORY = path.join(STATE_DIRECTORY, 'mail');
const CODE_PATTERN = /^[A-Z]{4}-?[A-Z]{4}$/m;

function findNewestCode(email: string) {
  return readdirSync(MAIL_DIRECTORY)
    .map((name) => path.join(MAIL_DIRECTORY, name))
    .sort((first, second) => statSync(second).mtimeMs - statSync(first).mtimeMs)
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .find((message) => message.includes(`To: ${email}`))
    ?.match(CODE_PATTERN)?.[0];
}

/** Returns the code in the newest sign-in email to `email`, and waits for a first one. */
export async function readEmailedCode(email: string) {
  await expect(() => expect(findNewestCode(email)).toBeDefined()).toPass({ timeout: 15_000 });
  return findNewestCode(email)!;
}
