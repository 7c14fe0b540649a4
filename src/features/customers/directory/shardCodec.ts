/**
 * The stored form of the directory. A row is one string of space-separated fields with the name
 * last, and its numbers are in base 36: under 90 bytes, where the API's row takes 140.
 */
import type { Birthday } from '../../../services/api';
import type { DirectoryCustomer } from './directory';

export const SHARD_COUNT = 16;

/** 16 shards of this size leave 16 kB of the directory's 2.0 MB for the keys and the cursor. */
const MAX_SHARD_BYTES = 124_000;
const RADIX = 36;
const UUID_WORD_LENGTH = 7;
const MALAYSIA_PREFIX = '+60';

interface Shard {
  outletIds: string[];
  rows: string[];
}

const textEncoder = new TextEncoder();

/** The last digits of a UUID are random, so the shards fill evenly. */
export function getShardIndex(customerId: string): number {
  return parseInt(customerId.slice(-2), 16) % SHARD_COUNT;
}

/** `customers` are most recently active first. The last ones are dropped until the shard fits. */
export function encodeShard(customers: readonly DirectoryCustomer[]): string {
  const outletIds = [...new Set(customers.map(({ firstOutletId }) => firstOutletId))];
  const rows = customers.map((customer) => encodeRow(customer, outletIds));
  let excessBytes = measureJson({ outletIds, rows }) - MAX_SHARD_BYTES;
  while (excessBytes > 0 && rows.length > 0) excessBytes -= measureJson(rows.pop());
  return JSON.stringify({ outletIds, rows } satisfies Shard);
}

export function decodeShard(text: string): DirectoryCustomer[] {
  const { outletIds, rows } = JSON.parse(text) as Shard;
  return rows.map((row) => decodeRow(row, outletIds));
}

function measureJson(value: unknown): number {
  return textEncoder.encode(JSON.stringify(value)).length;
}

function encodeRow(customer: DirectoryCustomer, outletIds: string[]): string {
  return [
    encodeUuid(customer.id),
    customer.phone.replace(MALAYSIA_PREFIX, ''),
    encodeBirthday(customer.birthday),
    outletIds.indexOf(customer.firstOutletId).toString(RADIX),
    customer.pointsBalance.toString(RADIX),
    customer.marketingOptOut ? '1' : '',
    customer.lastActiveEpochSeconds.toString(RADIX),
    customer.name ?? '',
  ].join(' ');
}

function decodeRow(row: string, outletIds: string[]): DirectoryCustomer {
  const [
    id = '',
    phone = '',
    birthday = '',
    outlet = '',
    balance = '',
    optOut,
    time = '',
    ...name
  ] = row.split(' ');
  return {
    id: decodeUuid(id),
    phone: phone.startsWith('+') ? phone : MALAYSIA_PREFIX + phone,
    name: name.join(' ') || null,
    birthday: decodeBirthday(birthday),
    firstOutletId: outletIds[parseInt(outlet, RADIX)] ?? '',
    pointsBalance: parseInt(balance, RADIX),
    marketingOptOut: optOut === '1',
    lastActiveEpochSeconds: parseInt(time, RADIX),
  };
}

/** Writes each of the four 32-bit words in `UUID_WORD_LENGTH` characters. */
function encodeUuid(uuid: string): string {
  return uuid
    .replaceAll('-', '')
    .replace(/.{8}/g, (word) => parseInt(word, 16).toString(RADIX).padStart(UUID_WORD_LENGTH, '0'));
}

function decodeUuid(text: string): string {
  let hex = '';
  for (let start = 0; start < text.length; start += UUID_WORD_LENGTH) {
    const word = parseInt(text.slice(start, start + UUID_WORD_LENGTH), RADIX);
    hex += word.toString(16).padStart(8, '0');
  }
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
}

/** One character each for the day and the month, then the year if there is one. */
function encodeBirthday(birthday: Birthday | null): string {
  if (!birthday) return '';
  return [birthday.day, birthday.month, birthday.year]
    .map((part) => part?.toString(RADIX) ?? '')
    .join('');
}

function decodeBirthday(text: string): Birthday | null {
  if (text === '') return null;
  return {
    day: parseInt(text.charAt(0), RADIX),
    month: parseInt(text.charAt(1), RADIX),
    year: text.length > 2 ? parseInt(text.slice(2), RADIX) : null,
  };
}
