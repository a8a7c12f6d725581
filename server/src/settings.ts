import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import path from 'node:path';

import { OperatorError } from './errors.ts';

const ROOT_ENV_FILE = path.join(import.meta.dirname, '../../.env');
const MAX_PORT = 65_535;
/** Fastify's names for the loopback, link-local and private address ranges. */
const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

export interface ServerSettings {
  host: string;
  port: number;
  rateLimitPerMinute: number;
  /** Addresses and ranges of the proxies whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
}

/** Does what `node --env-file-if-exists` does, without its notice when the file is absent. */
export function loadRootEnvFile(): void {
  if (existsSync(ROOT_ENV_FILE)) {
    process.loadEnvFile(ROOT_ENV_FILE);
  }
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  const databaseUrl = readVariable(environment, 'DATABASE_URL');
  if (databaseUrl === null || !/^postgres(ql)?:\/\//.test(databaseUrl)) {
    const problem = databaseUrl === null ? 'is not set' : 'is not a postgres:// URL';
    throw new OperatorError(
      `DATABASE_URL ${problem}. Set it, in the environment or in .env, to postgres://USER:PASSWORD@HOST:5432/DATABASE.`,
    );
  }
  // Unlike `URL`, node-postgres accepts an empty host after the credentials.
  if (!URL.canParse(databaseUrl.replace('@/', '@localhost/'))) {
    throw new OperatorError(
      'DATABASE_URL is malformed. Check its port, and percent-encode #, / and ? in its password.',
    );
  }
  return databaseUrl;
}

export function readServerSettings(environment: NodeJS.ProcessEnv): ServerSettings {
  const port = readVariable(environment, 'PORT') ?? '3000';
  const rateLimitPerMinute = readVariable(environment, 'RATE_LIMIT_PER_MINUTE') ?? '600';
  return {
    host: readVariable(environment, 'HOST') ?? '127.0.0.1',
    port: parseInteger('PORT', port, 0, MAX_PORT),
    rateLimitPerMinute: parseInteger('RATE_LIMIT_PER_MINUTE', rateLimitPerMinute, 1, 1_000_000_000),
    trustedProxies: parseTrustedProxies(readVariable(environment, 'TRUST_PROXY') ?? 'off'),
  };
}

export function parseInteger(name: string, text: string, minimum: number, maximum: number): number {
  const value = Number(text);
  if (!/^\d+$/.test(text) || value < minimum || value > maximum) {
    throw new OperatorError(`${name} must be an integer between ${minimum} and ${maximum}, received "${text}".`);
  }
  return value;
}

/** Treats an empty variable as unset. */
function readVariable(environment: NodeJS.ProcessEnv, name: string): string | null {
  const text = environment[name]?.trim() ?? '';
  return text === '' ? null : text;
}

function parseTrustedProxies(text: string): string[] {
  if (/^(off|false|0)$/i.test(text)) {
    return [];
  }
  // Trusting every hop would let a client choose its own address, and so bypass the rate limit.
  if (/^(on|true|1)$/i.test(text)) {
    return PRIVATE_NETWORKS;
  }

  const proxies = text.split(',').map((proxy) => proxy.trim());
  if (!proxies.every(isAddressOrRange)) {
    throw new OperatorError(`TRUST_PROXY must be on, off or a list of addresses and CIDR ranges, received "${text}".`);
  }
  return proxies;
}

function isAddressOrRange(text: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}
