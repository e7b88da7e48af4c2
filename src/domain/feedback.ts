import { z } from 'zod';

import { countCodePoints } from '@/utils/text';

export const FEEDBACK_TYPES = ['source', 'idea', 'problem'] as const;
export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;

const MAX_SOURCE_URL_LENGTH = 2000;
const SOURCE_URL_PATTERN = /^https?:\/\/[^\s/?#.]+\.[^\s/?#]+\S*$/;

/** The `message` of a validation issue; the form translates it. */
export type FeedbackErrorCode = 'textTooShort' | 'textTooLong' | 'urlInvalid';

/** Counts as the server does: code points, without leading and trailing white space. */
export function countFeedbackLength(text: string): number {
  return countCodePoints(text.trim());
}

/** Accepts an address typed without a scheme, or with a capitalized one. */
function normalizeSourceUrl(text: string): string {
  if (text === '') return text;
  const scheme = /^[a-z]+:\/\//i.exec(text)?.[0];
  return scheme ? scheme.toLowerCase() + text.slice(scheme.length) : `https://${text}`;
}

function isValidSourceUrl(url: string): boolean {
  return url === '' || (url.length <= MAX_SOURCE_URL_LENGTH && SOURCE_URL_PATTERN.test(url));
}

export const feedbackFormSchema = z.object({
  type: z.enum(FEEDBACK_TYPES),
  text: z
    .string()
    .trim()
    .refine((text) => countFeedbackLength(text) >= MIN_FEEDBACK_LENGTH, 'textTooShort')
    .refine((text) => countFeedbackLength(text) <= MAX_FEEDBACK_LENGTH, 'textTooLong'),
  sourceUrl: z.string().trim().overwrite(normalizeSourceUrl).refine(isValidSourceUrl, 'urlInvalid'),
});

export const feedbackMessageSchema = z.object({
  id: z.string(),
  type: z.enum(FEEDBACK_TYPES),
  text: z.string(),
  sourceUrl: z.string().nullable(),
  status: z.enum(['queued', 'sent', 'failed']),
  createdAt: z.string(),
});

export type FeedbackType = (typeof FEEDBACK_TYPES)[number];
export type FeedbackDraft = z.infer<typeof feedbackFormSchema>;
export type FeedbackMessage = z.infer<typeof feedbackMessageSchema>;
export type FeedbackStatus = FeedbackMessage['status'];
