import { randomUUID } from 'node:crypto';

import { expect, type APIRequestContext } from '@playwright/test';

import type {
  SchoolCreate,
  SchoolUpdate,
  StudentCreate,
  StudentResponse,
} from '../../src/services/api/schema';

export const PASSWORD = 'correct-horse-battery';
export const PIN = '1234';

interface SinkMail {
  to: string;
  from: string;
  replyTo: string | null;
  subject: string;
  body: string;
  messageId: string;
}

export function getApiUrl(): string {
  const apiUrl = process.env.KITAYO_API_URL;
  if (!apiUrl) throw new Error('KITAYO_API_URL is unset. The Playwright config must extend baseConfig.');
  return apiUrl;
}

/** All flows share one sink, so each address must be unique. */
export function createAddress(prefix = 'guardian'): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.jp`;
}

/** One operator's access to the API, for arranging data and checking results. */
export class Account {
  readonly password = PASSWORD;

  private constructor(
    private readonly request: APIRequestContext,
    readonly email: string,
    readonly token: string,
  ) {}

  /** Creates an operator with the demo school when `demo` is true, and with no school otherwise. */
  static async create(
    request: APIRequestContext,
    demo = false,
    demoProfile?: SchoolUpdate,
  ): Promise<Account> {
    const email = createAddress('operator');
    const response = await request.post(`${getApiUrl()}/dev/operators`, {
      data: { email, password: PASSWORD, demo, demoProfile },
      timeout: 60_000,
    });
    await expect(response).toBeOK();
    return new Account(request, email, ((await response.json()) as { accessToken: string }).accessToken);
  }

  /** Sends a JSON request, fails the test unless the status is 2xx, and returns the response body. */
  async send<TResponse>(method: string, path: string, data?: unknown): Promise<TResponse> {
    const headers = { Authorization: `Bearer ${this.token}` };
    const response = await this.request.fetch(getApiUrl() + path, { method, headers, data });
    await expect(response).toBeOK();
    return (response.status() === 204 ? undefined : await response.json()) as TResponse;
  }

  get<TResponse>(path: string): Promise<TResponse> {
    return this.send('GET', path);
  }

  async list<TItem>(path: string): Promise<TItem[]> {
    return (await this.get<{ items: TItem[] }>(path)).items;
  }

  async createSchool(fields: Partial<SchoolCreate> = {}): Promise<void> {
    await this.send('POST', '/school', { name: 'さくら学習塾', kioskPin: PIN, ...fields });
  }

  /** Creates a student with one guardian for each of `guardianEmails`. */
  async createStudent(
    fields: Partial<StudentCreate> & { name: string },
    guardianEmails: string[] = [],
  ): Promise<StudentResponse> {
    const id = randomUUID();
    const guardians = guardianEmails.map((email, index) => ({
      name: `Guardian ${index + 1}`,
      email,
      notify: true,
    }));
    await this.send('POST', '/students', { id, guardians, ...fields });
    return this.getStudent(id);
  }

  async getStudent(id: string): Promise<StudentResponse> {
    const [student] = await this.list<StudentResponse>(`/students?ids=${id}`);
    if (!student) throw new Error(`No student has id ${id}.`);
    return student;
  }
}

/** The dev server's SMTP sink. */
export class Sink {
  constructor(private readonly request: APIRequestContext) {}

  async getMails(to: string): Promise<SinkMail[]> {
    const response = await this.request.get(`${getApiUrl()}/dev/mails`, { params: { to } });
    return ((await response.json()) as { items: SinkMail[] }).items;
  }

  /** Waits until exactly `count` mails have reached `to`, and returns them in order of arrival. */
  async waitForMails(to: string, count = 1): Promise<SinkMail[]> {
    await expect.poll(() => this.getMails(to)).toHaveLength(count);
    return this.getMails(to);
  }

  async setMode(address: string, mode: 'accept' | 'refuse' | 'unknown_recipient' | 'timeout'): Promise<void> {
    await expect(await this.request.post(`${getApiUrl()}/dev/sink`, { data: { address, mode } })).toBeOK();
  }
}
