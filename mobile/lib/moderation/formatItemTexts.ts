import type { PointDraft, QueueItem } from '@pedalane/core';

import { t } from '@/lib/i18n';

import { DRAFT_FIELDS, type DraftField } from './queueItem';

/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

type ItemField = DraftField | 'contact' | 'message' | 'reason' | 'comment';

export interface FieldEdit {
  field: ItemField;
  previousText: string;
  text: string;
}

export function formatDraftField(draft: PointDraft, field: DraftField): string {
  switch (field) {
    case 'category':
      return t(`common.category.${draft.category}`);
    case 'position':
      return [draft.lat, draft.lng]
        .map((value) => value.toFixed(COORDINATE_DECIMAL_COUNT))
        .join(', ');
    default:
      return draft[field];
  }
}

/** Returns the fields that the owner changed between two versions of an item. */
export function listFieldEdits(previousItem: QueueItem, item: QueueItem): FieldEdit[] {
  const previousTexts = formatEditableFields(previousItem);
  return [...formatEditableFields(item)]
    .map(([field, text]) => ({ field, text, previousText: previousTexts.get(field) ?? '' }))
    .filter(({ text, previousText }) => text !== previousText);
}

function formatEditableFields(item: QueueItem): Map<ItemField, string> {
  const texts = new Map<ItemField, string>();
  if (item.type === 'report') {
    texts.set('reason', t(`contributions.report.reasons.${item.reason}`));
    texts.set('comment', item.comment);
  } else {
    for (const field of DRAFT_FIELDS) texts.set(field, formatDraftField(item.draft, field));
    texts.set('contact', item.contact ?? '');
    texts.set('message', item.message ?? '');
  }
  return texts;
}

export function formatAge(timestamp: string, now = new Date()): string {
  const minutes = Math.floor((now.getTime() - Date.parse(timestamp)) / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days > 1) return t('moderation.age.days', { days });
  if (days === 1) return t('moderation.age.oneDay');
  if (hours > 0) return t('moderation.age.hours', { hours });
  return minutes > 0 ? t('moderation.age.minutes', { minutes }) : t('moderation.age.now');
}

/** `authorName` is null for a guest. */
export function formatByline(authorName: string | null, timestamp: string): string {
  return t('moderation.byline', {
    authorName: authorName ?? t('moderation.inbox.guest'),
    age: formatAge(timestamp),
  });
}
