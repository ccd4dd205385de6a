import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { getSharedServer } from '../../tests/support/testServer';

function findLoginCode(email: string): string | undefined {
  const mailDirectory = getSharedServer().environment.EMAIL_URL?.replace('filemail:///', '');
  if (!mailDirectory || !existsSync(mailDirectory)) return undefined;
  const message = readdirSync(mailDirectory)
    .map((fileName) => readFileSync(path.join(mailDirectory, fileName), 'utf8'))
    .findLast((text) => text.includes(email));
  return message?.slice(message.indexOf('\n\n')).match(/\b\d{6}\b/)?.[0];
}

/** Returns the code in the latest mail that the server sent to `email`. */
export async function readLoginCode(email: string): Promise<string> {
  await expect.poll(() => findLoginCode(email)).toBeDefined();
  return String(findLoginCode(email));
}
