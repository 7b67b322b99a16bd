import type { TemplateCategory } from '../../../services/api/schema';

export const TEMPLATE_CATEGORIES = [
  'arrival',
  'departure',
  'broadcast',
  'praise',
  'schedule',
] as const satisfies TemplateCategory[];

/** Returns whether a tap sends the category's one template in use. */
export function isAttendanceCategory(category: TemplateCategory): boolean {
  return category === 'arrival' || category === 'departure';
}
