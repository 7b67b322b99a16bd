import { createHash, randomUUID } from 'node:crypto';

import type { ScheduleItemResponse, SchoolResponse, StudentResponse } from '../../src/services/api/schema';

export const TEST_PIN = '1234';

export function createSchool(overrides: Partial<SchoolResponse> = {}): SchoolResponse {
  return {
    id: randomUUID(),
    ownerUserId: randomUUID(),
    name: 'さくら学習塾',
    address: '',
    prefecture: null,
    forecastArea: null,
    lat: null,
    lon: null,
    senderName: '',
    replyTo: null,
    language: 'ja',
    timeZone: 'Asia/Tokyo',
    pointsPerArrival: 1,
    notifyArrive: true,
    notifyLeave: true,
    dupWindowMin: 2,
    lateAlertMinutes: 15,
    kioskPinHash: `salt:${createHash('sha256').update(`salt${TEST_PIN}`).digest('hex')}`,
    createdAt: '2026-04-01T00:00:00Z',
    ...overrides,
  };
}

export function createScheduleItem(overrides: Partial<ScheduleItemResponse> = {}): ScheduleItemResponse {
  return {
    id: randomUUID(),
    title: 'Maths',
    start: '2027-01-12T17:00:00+09:00',
    end: '2027-01-12T18:20:00+09:00',
    allDay: false,
    category: '',
    notes: '',
    closed: false,
    seriesId: null,
    seriesIndex: 0,
    ...overrides,
  };
}

export function createStudent(overrides: Partial<StudentResponse> = {}): StudentResponse {
  const name = overrides.name ?? 'Test A';
  return {
    id: randomUUID(),
    studentNo: null,
    name,
    reading: '',
    sortKey: overrides.reading ?? name.toLowerCase(),
    grade: null,
    notes: '',
    active: true,
    presence: 'out',
    presenceSince: null,
    presenceExpiresAt: null,
    lastEventType: null,
    lastEventAt: null,
    pointsTotal: 0,
    expectedDays: [],
    guardians: [],
    createdAt: '2026-04-01T00:00:00Z',
    ...overrides,
  };
}

/** Returns an unsigned 60-day access token; the app decodes tokens and never verifies them. */
export function createToken(accountId: string, issuedAt: number = Date.now()): string {
  const iat = Math.floor(issuedAt / 1000);
  const claims = {
    sub: accountId,
    email: `${accountId}@kitayo.test`,
    iat,
    exp: iat + 60 * 86_400,
    jti: randomUUID(),
  };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}
