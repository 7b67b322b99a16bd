import type { App } from './app';

export async function fillDraft(app: App, subject: string, body: string): Promise<void> {
  await app.getField('Subject').fill(subject);
  await app.getField('Body').fill(body);
}

export async function previewAndSend(app: App): Promise<void> {
  await app.getButton('Preview').click();
  await app.getButton('Send').click();
}
