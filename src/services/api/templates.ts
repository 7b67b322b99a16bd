import { randomUUID } from 'expo-crypto';

import { builtInTemplates } from '../../i18n/builtInTemplates';
import type { Language } from '../../i18n';
import type { QueueRequest } from '../sync/queueEntry';
import { apiClient } from './client';
import type {
  BuiltInTemplates,
  TemplateCreate,
  TemplateList,
  TemplateResponse,
  TemplateUpdate,
} from './schema';

/** Returns the school's templates, first storing the built-in ones if the school has none. */
export async function fetchTemplates(schoolLanguage: Language): Promise<TemplateResponse[]> {
  const { items } = (await apiClient.get<TemplateList>('/templates')).data;
  if (items.some((template) => template.builtIn)) return items;

  const body: BuiltInTemplates = { items: builtInTemplates[schoolLanguage] };
  return (await apiClient.post<TemplateList>('/templates/built-in', body)).data.items;
}

export function buildCreateTemplateRequest(fields: Omit<TemplateCreate, 'id'>): QueueRequest {
  const body: TemplateCreate = { ...fields, id: randomUUID() };
  return {
    kind: 'template',
    method: 'POST',
    path: '/templates',
    body,
    label: body.title,
    topics: ['templates'],
  };
}

export function buildUpdateTemplateRequest(
  { id, title }: TemplateResponse,
  body: TemplateUpdate,
): QueueRequest {
  return {
    kind: 'template',
    method: 'PATCH',
    path: `/templates/${id}`,
    body,
    label: title,
    topics: ['templates'],
  };
}

export function buildDeleteTemplateRequest({ id, title }: TemplateResponse): QueueRequest {
  return {
    kind: 'template',
    method: 'DELETE',
    path: `/templates/${id}`,
    label: title,
    topics: ['templates'],
  };
}
